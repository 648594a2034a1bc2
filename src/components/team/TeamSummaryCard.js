import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTeamStyles } from '../../styles/teamStyles';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';

export function TeamSummaryCard({ team: { members, invitations } }) {
  const styles = useTeamStyles();
  const campaign = useCampaign();
  const countMembers = (role) => members.filter((member) => member.role === role).length;
  const principalCount = countMembers('principal');
  const figures = [
    { count: principalCount, label: principalCount === 1 ? 'Principal' : 'Principals' },
    { count: countMembers('staff'), label: 'Staff' },
    { count: invitations.filter(({ isExpired }) => !isExpired).length, label: 'Invited' },
  ];

  return (
    <GradientCard>
      <AppText variant="overline" color="onPrimary" numberOfLines={2}>
        {campaign.name}
      </AppText>
      <View style={styles.roleCounts}>
        {figures.map(({ count, label }) => (
          <View key={label} accessible style={styles.roleCount}>
            <AppText variant="amount" color="onPrimary">
              {count}
            </AppText>
            <AppText variant="secondary" color="onPrimary">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

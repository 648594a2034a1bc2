import { useCampaign } from '../../contexts/CampaignContext';
import { AppText } from '../common/AppText';
import { FigureRow } from '../common/FigureRow';
import { GradientCard } from '../common/GradientCard';

export function TeamSummaryCard({ team: { members, invitations } }) {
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
      <FigureRow figures={figures} />
    </GradientCard>
  );
}

import { View } from 'react-native';
import { useCampaignStyles } from '../../styles/campaignStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { GradientCard } from '../common/GradientCard';
import { Icon } from '../common/Icon';

export function CallerIdCard({ campaign }) {
  const styles = useCampaignStyles();
  const layoutStyles = useLayoutStyles();
  return (
    <GradientCard>
      <AppText variant="overline" color="onPrimary" numberOfLines={2}>
        {campaign.name}
      </AppText>
      <AppText variant="amount" color="onPrimary" style={styles.phoneNumber}>
        {formatPhone({ e164: campaign.callerIdE164 }, campaign.country)}
      </AppText>
      <View style={layoutStyles.row}>
        <Icon
          name={campaign.callerIdVerified ? 'checkmark-circle' : 'time-outline'}
          size={18}
          color="onPrimary"
        />
        <AppText variant="strong" color="onPrimary">
          {campaign.callerIdVerified ? 'Verified' : 'Not verified yet'}
        </AppText>
      </View>
    </GradientCard>
  );
}

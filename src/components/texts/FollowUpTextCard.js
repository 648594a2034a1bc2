import { View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { showToast } from '../../stores/feedbackStore';
import { useTextStyles } from '../../styles/textStyles';
import { formatPhone } from '../../utils/phones';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SwitchRow } from '../common/SwitchRow';

/** `followUp` is the result of `useFollowUpText`. */
export function FollowUpTextCard({ followUp: { contact, phone, body, blockedReason, isOn, setIsOn } }) {
  const styles = useTextStyles();
  const campaign = useCampaign();
  const { mailComposer } = useAdapters();
  if (blockedReason && !contact.email) return null;

  function openMailApp() {
    mailComposer
      .openDraft({ to: contact.email, subject: campaign.name, body })
      .catch(() => showToast({ tone: 'danger', message: "Couldn't open a mail app on this phone." }));
  }

  return (
    <Card title={blockedReason ? 'Follow up' : undefined}>
      {!blockedReason && (
        <SwitchRow
          icon="chatbubble-outline"
          label="Send a follow-up text"
          hint={`To ${formatPhone(phone, campaign.country)}, when you save`}
          value={isOn}
          onChange={setIsOn}
        />
      )}
      <View style={styles.preview}>
        <AppText>{body}</AppText>
      </View>
      {(blockedReason || isOn) && (
        <AppText variant="caption" color="textSecondary">
          {blockedReason ?? 'A first text ends with “Reply STOP to opt out”.'}
        </AppText>
      )}
      {contact.email && (
        <Button
          label="Open as an email"
          icon="mail-outline"
          variant="plain"
          isCompact
          onPress={openMailApp}
        />
      )}
    </Card>
  );
}

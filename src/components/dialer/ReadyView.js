import { useState } from 'react';
import { View } from 'react-native';
import { useCallState } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallChannel } from '../../hooks/useCallChannel';
import { useIsOnline } from '../../stores/connectionStore';
import { useDialerStyles } from '../../styles/dialerStyles';
import { useLiveStyles } from '../../styles/liveStyles';
import { selectPhone } from '../../utils/activeCall';
import { formatPhone } from '../../utils/phones';
import { LineNotice } from '../callSettings/LineNotice';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { CallBriefing } from './CallBriefing';
import { ChannelButton } from './ChannelButton';
import { ContactHeading } from './ContactHeading';
import { DoNotCallNotice } from './DoNotCallNotice';
import { LocalTime } from './LocalTime';
import { OwnNumberNotice } from './OwnNumberNotice';
import { PhoneChoice } from './PhoneChoice';
import { RefusalNotice } from './RefusalNotice';
import { TapGuard } from './TapGuard';

function ReadyActions({ phone, channel, blockedReason, onCall, onLogResult, onSkip }) {
  const styles = useDialerStyles();
  const liveStyles = useLiveStyles();
  const { country } = useCampaign();
  const phoneText = `${phone.isWrongNumber ? 'Marked as wrong' : phone.label} · ${formatPhone(phone, country)}`;
  return (
    <TapGuard>
      <View style={liveStyles.readyCaption}>
        <AppText
          variant="secondary"
          color={blockedReason || phone.isWrongNumber ? 'warning' : 'textSecondary'}
          style={blockedReason && liveStyles.blockedReason}
        >
          {blockedReason ?? phoneText}
        </AppText>
        {!blockedReason && <ChannelButton channel={channel} />}
      </View>
      <View style={styles.actionRow}>
        {onSkip && <Button label="Skip" variant="secondary" onPress={onSkip} style={styles.sideAction} />}
        <Button label="Log result" variant="secondary" onPress={onLogResult} style={styles.sideAction} />
        <Button
          label="Call"
          icon="call"
          variant="call"
          isDisabled={Boolean(blockedReason)}
          onPress={onCall}
          style={styles.mainAction}
        />
      </View>
    </TapGuard>
  );
}

/** The Dialer before a call. `onSkip` and `onEndSession` are given only within a session. */
export function ReadyView({ call, title, initialE164, dialing, onSkip, onEndSession }) {
  const { contact } = call;
  const isOnline = useIsOnline();
  const { channel, needsCallerId } = useCallChannel();
  const refusal = useCallState((state) => (state.refusal?.callId === call.id ? state.refusal : null));
  const [selectedE164, setSelectedE164] = useState(initialE164);
  const phone = selectPhone(contact, selectedE164);
  const isDoNotCall = contact.doNotCall || refusal?.code === 'do_not_call';

  function getBlockedReason() {
    if (isDoNotCall) return 'Calling is blocked for this person';
    return isOnline ? null : 'No connection. You can still log a result.';
  }

  return (
    <Page
      title={title}
      actions={
        onEndSession && <Button label="End session" variant="plain" isCompact onPress={onEndSession} />
      }
      footer={
        <ReadyActions
          phone={phone}
          channel={channel}
          blockedReason={getBlockedReason()}
          onCall={() => dialing.dial(call, phone)}
          onLogResult={() => dialing.logCall(call, phone)}
          onSkip={onSkip}
        />
      }
    >
      <ContactHeading contact={contact} details={[contact.occupation, contact.employer]}>
        <LocalTime timeZones={phone.timeZones} />
      </ContactHeading>
      {isDoNotCall && <DoNotCallNotice contact={contact} />}
      {refusal && !isDoNotCall && (
        <RefusalNotice refusal={refusal} contact={call.contact} onEndOtherCall={dialing.endOtherCall} />
      )}
      {channel === 'device' && !isDoNotCall && <OwnNumberNotice needsCallerId={needsCallerId} />}
      {channel === 'phone' && <LineNotice />}
      <CallBriefing call={call} />
      {contact.phones.length > 1 && (
        <PhoneChoice phones={contact.phones} selectedE164={phone.e164} onSelect={setSelectedE164} />
      )}
    </Page>
  );
}

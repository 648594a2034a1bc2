import { View } from 'react-native';
import { useCallController } from '../../contexts/CallControllerContext';
import { useCampaign } from '../../contexts/CampaignContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useIsOnline } from '../../stores/connectionStore';
import { useDialerStyles } from '../../styles/dialerStyles';
import { getNextPhone, selectPhone } from '../../utils/activeCall';
import { describeError } from '../../utils/errorMessages';
import { formatPhone } from '../../utils/phones';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { CallBriefing } from './CallBriefing';
import { CallStatus } from './CallStatus';
import { ContactHeading } from './ContactHeading';
import { DoNotCallNotice } from './DoNotCallNotice';
import { TapGuard } from './TapGuard';

const FAILURE_MESSAGES = {
  invalid_number: "This number isn't in service. Log the result to mark it as a wrong number.",
  error: "The phone network couldn't complete the call. Try again in a moment.",
  audio_failed: "The call's audio couldn't connect. Check your connection and try again.",
  dialer_failed: "Your phone's dialer couldn't be opened. Call from another phone and log the result.",
};

/** The Dialer after a call that could not be placed. `onDiscard(e164)` resolves to true once it is closed. */
export function FailedView({ activeCall, call, title, onDial, onDiscard }) {
  const styles = useDialerStyles();
  const { country } = useCampaign();
  const { acknowledgeFailure } = useCallController();
  const canRedial = useIsOnline() && !call.contact.doNotCall;
  const phone = selectPhone(call.contact, activeCall.e164);
  const nextPhone = getNextPhone(call.contact, phone.e164);
  const code = activeCall.errorCode ?? activeCall.endReason;

  useBackInterceptor(true, () => onDiscard(phone.e164));

  async function redial(dialedPhone) {
    if (await onDiscard(dialedPhone.e164)) await onDial(call, dialedPhone);
  }

  const footer = (
    <TapGuard>
      {nextPhone && (
        <Button
          label={`Try ${nextPhone.label} · ${formatPhone(nextPhone, country)}`}
          variant="secondary"
          isCompact
          isDisabled={!canRedial}
          onPress={() => redial(nextPhone)}
        />
      )}
      <View style={styles.actionRow}>
        <Button
          label="Log result"
          variant="secondary"
          onPress={acknowledgeFailure}
          style={styles.mainAction}
        />
        <Button
          label="Try again"
          icon="call"
          variant="call"
          isDisabled={!canRedial}
          onPress={() => redial(phone)}
          style={styles.mainAction}
        />
      </View>
    </TapGuard>
  );
  return (
    <Page title={title} footer={footer}>
      <ContactHeading contact={call.contact} details={[phone.label, formatPhone(phone, country)]}>
        <CallStatus activeCall={activeCall} />
      </ContactHeading>
      {call.contact.doNotCall && <DoNotCallNotice contact={call.contact} />}
      <Notice tone="danger" message={FAILURE_MESSAGES[code] ?? describeError({ code })} />
      <CallBriefing call={call} />
    </Page>
  );
}

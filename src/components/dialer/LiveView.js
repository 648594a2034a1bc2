import { useCallController } from '../../contexts/CallControllerContext';
import { selectPhone } from '../../utils/activeCall';
import { getFullName } from '../../utils/names';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { SharedNotesCard } from '../notes/SharedNotesCard';
import { CallBriefing } from './CallBriefing';
import { CallControls } from './CallControls';
import { CallStatus } from './CallStatus';
import { ContactHeading } from './ContactHeading';
import { DisclosurePrompt } from './DisclosurePrompt';
import { ListenerBadge } from './ListenerBadge';
import { OwnNumberNotice } from './OwnNumberNotice';
import { PhoneCallNotice } from './PhoneCallNotice';
import { TapGuard } from './TapGuard';

/** The Dialer while a call connects, rings or is connected. Going back minimizes it, and the call goes on. */
export function LiveView({ activeCall, call }) {
  const { hangUp, removeListener } = useCallController();
  const { attemptId, channel, e164, phase, listeners, isMachineDetected } = activeCall;
  const { contact } = call;
  const isDeviceCall = channel === 'device';
  const undisclosedListeners = listeners.filter((listener) => listener.isDisclosureRequired);

  const footer = (
    <TapGuard>
      {phase === 'connected' && undisclosedListeners.length > 0 && (
        <DisclosurePrompt contact={contact} listeners={undisclosedListeners} />
      )}
      {isDeviceCall ? (
        <Button label="Log result" trailingIcon="arrow-forward" onPress={hangUp} />
      ) : (
        <CallControls activeCall={activeCall} />
      )}
    </TapGuard>
  );
  return (
    <Page
      leading="minimize"
      actions={
        listeners.length > 0 && (
          <ListenerBadge listeners={listeners} hasAudio={!isDeviceCall} onRemove={removeListener} />
        )
      }
      footer={footer}
    >
      <ContactHeading contact={contact} details={[selectPhone(contact, e164).label, contact.employer]}>
        <CallStatus activeCall={activeCall} />
      </ContactHeading>
      {isDeviceCall && <OwnNumberNotice />}
      {channel === 'phone' && <PhoneCallNotice activeCall={activeCall} />}
      {isMachineDetected && (
        <Notice
          tone="warning"
          icon="recording-outline"
          title="Sounds like voicemail"
          message="Leave your message after the beep, then tap End."
        />
      )}
      <CallBriefing call={call} />
      <SharedNotesCard attemptId={attemptId} contactName={getFullName(contact)} isExpanded />
    </Page>
  );
}

import { useCallController } from '../../contexts/CallControllerContext';
import { useDropBlockedReason } from '../../hooks/useDropBlockedReason';
import { selectPhone } from '../../utils/activeCall';
import { getFullName } from '../../utils/names';
import { isDropActive } from '../../utils/voicemails';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { SharedNotesCard } from '../notes/SharedNotesCard';
import { DropProgress } from '../voicemail/DropProgress';
import { VoicemailControl } from '../voicemail/VoicemailControl';
import { VoicemailNotice } from '../voicemail/VoicemailNotice';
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
  const { attemptId, channel, e164, phase, listeners, voicemailDrop } = activeCall;
  const { contact } = call;
  const dropBlockedReason = useDropBlockedReason(contact, channel);
  const isDeviceCall = channel === 'device';
  const undisclosedListeners = listeners.filter((listener) => listener.isDisclosureRequired);

  const footer = (
    <TapGuard>
      {phase === 'connected' && undisclosedListeners.length > 0 && (
        <DisclosurePrompt contact={contact} listeners={undisclosedListeners} />
      )}
      {isDropActive(voicemailDrop) && <DropProgress activeCall={activeCall} contact={contact} />}
      {!isDeviceCall && <FooterNote text={dropBlockedReason} />}
      {isDeviceCall ? (
        <Button label="Log result" trailingIcon="arrow-forward" onPress={hangUp} />
      ) : (
        <CallControls activeCall={activeCall}>
          <VoicemailControl
            activeCall={activeCall}
            contact={contact}
            isBlocked={Boolean(dropBlockedReason)}
          />
        </CallControls>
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
      <VoicemailNotice activeCall={activeCall} contact={contact} canDrop={!dropBlockedReason} />
      <CallBriefing call={call} />
      <SharedNotesCard attemptId={attemptId} contactName={getFullName(contact)} isExpanded />
    </Page>
  );
}

import { selectPhone } from '../../utils/activeCall';
import { describeDropRefusal, isDropActive } from '../../utils/voicemails';
import { Notice } from '../common/Notice';
import { ScriptCard } from './ScriptCard';

/** On a live call without an active drop: why the recording did not play, or that a machine has answered. */
export function VoicemailNotice({
  activeCall: { e164, isMachineDetected, voicemailDrop },
  contact,
  canDrop,
}) {
  if (isDropActive(voicemailDrop)) return null;
  const code = voicemailDrop?.reason;
  if (code && code !== 'caller_cancelled') {
    const message = describeDropRefusal({ code }, contact, selectPhone(contact, e164));
    return (
      <>
        <Notice tone="warning" icon="mic" title="You're on the line" message={message} />
        {code === 'consent_missing' && <ScriptCard title="To leave it live" firstName={contact.firstName} />}
      </>
    );
  }
  if (!isMachineDetected) return null;
  return (
    <Notice
      tone="warning"
      icon="recording-outline"
      title="Sounds like voicemail"
      message={
        canDrop
          ? 'Tap Voicemail to drop a recording, or leave your message after the beep.'
          : 'Leave your message after the beep, then tap End.'
      }
    />
  );
}

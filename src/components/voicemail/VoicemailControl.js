import { useState } from 'react';
import { useCallController } from '../../contexts/CallControllerContext';
import { useVoicemails } from '../../hooks/useVoicemails';
import { selectPhone } from '../../utils/activeCall';
import { isDropActive } from '../../utils/voicemails';
import { RoundControl } from '../dialer/RoundControl';
import { DropSheet } from './DropSheet';

/** The Dialer's button for a drop on the live call. */
export function VoicemailControl({ activeCall: { e164, isAccepted, voicemailDrop }, contact, isBlocked }) {
  const { requestDrop } = useCallController();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Loaded with the call, because a greeting leaves only seconds to choose.
  useVoicemails();
  const isSpent = isDropActive(voicemailDrop) || Boolean(voicemailDrop?.playbackStartedAt);
  return (
    <>
      <RoundControl
        label="Voicemail"
        icon="recording"
        isDisabled={isBlocked || !isAccepted || isSpent}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DropSheet
          contact={contact}
          phone={selectPhone(contact, e164)}
          onDrop={requestDrop}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

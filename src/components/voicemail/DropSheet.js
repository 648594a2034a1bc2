import { useNow } from '../../hooks/useNow';
import { useVoicemails } from '../../hooks/useVoicemails';
import { describeDropRefusal, findContactRefusalCode } from '../../utils/voicemails';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { QueryView } from '../common/QueryView';
import { DropForm } from './DropForm';
import { ScriptCard } from './ScriptCard';

/**
 * Prepares a drop to `contact` on `phone`. `onDrop(voicemailId)` may reject with a `RequestError`.
 * `onRecord` opens the recorder, and is omitted during a call.
 */
export function DropSheet({ contact, phone, onDrop, onRecord, onClose }) {
  const voicemailsQuery = useVoicemails();
  const code = findContactRefusalCode(contact, phone, useNow());

  function renderLibrary(voicemails) {
    if (voicemails.length > 0)
      return (
        <DropForm
          contact={contact}
          phone={phone}
          voicemails={voicemails}
          onDrop={onDrop}
          onDropped={onClose}
        />
      );
    return (
      <>
        <Notice
          icon="mic"
          title="No recordings yet"
          message="Record one in Voicemails, and it can be left for you while you make the next call."
        />
        <ScriptCard title="To leave it live" firstName={contact.firstName} />
        {onRecord && <Button label="Record a voicemail" icon="mic" onPress={onRecord} />}
      </>
    );
  }

  return (
    <BottomSheet title={`Voicemail for ${contact.firstName}`} onClose={onClose}>
      {code ? (
        <>
          <Notice
            tone="danger"
            icon={code === 'do_not_call' ? 'ban' : 'moon'}
            title="Can't drop a voicemail now"
            message={describeDropRefusal({ code }, contact, phone)}
          />
          <Button label="OK" variant="secondary" onPress={onClose} />
        </>
      ) : (
        <QueryView query={voicemailsQuery}>{renderLibrary}</QueryView>
      )}
    </BottomSheet>
  );
}

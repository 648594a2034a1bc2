import { useAutoSavedField } from '../../hooks/useAutoSavedField';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { validateText } from '../../utils/forms';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { PlainInput } from '../common/PlainInput';
import { SavedBadge } from './SavedBadge';

function NotesCard({ title, placeholder, isSaved, ...fieldOptions }) {
  const styles = useCallDetailStyles();
  const { inputProps, error, isFocused } = useAutoSavedField(fieldOptions);
  return (
    <Card
      title={title}
      accessory={<SavedBadge isVisible={isSaved} />}
      style={[isFocused && styles.focusedCard, error && styles.invalidCard]}
    >
      <PlainInput
        {...inputProps}
        aria-label={title}
        placeholder={placeholder}
        multiline
        scrollEnabled={false}
        style={styles.notesInput}
      />
      <FieldError message={error} />
    </Card>
  );
}

/** The prep notes and the giving history. */
export function NotesCards({ editor }) {
  const { call, savedField, saveCallField, saveContactField } = editor;
  return (
    <>
      <NotesCard
        title="Prep notes"
        placeholder="Add talking points for this call"
        isSaved={savedField === 'prepNotes'}
        draftKey={`call:${call.id}:prepNotes`}
        savedText={call.prepNotes}
        validate={(text) => validateText('CallPatch', 'prepNotes', text)}
        onSave={(text) => saveCallField('prepNotes', text)}
      />
      <NotesCard
        title="Giving history"
        placeholder="Add past gifts, like $1,000 last March"
        isSaved={savedField === 'historyText'}
        draftKey={`contact:${call.contactId}:historyText`}
        savedText={call.contact.historyText ?? ''}
        validate={(text) => validateText('ContactPatch', 'historyText', text)}
        onSave={(text) => saveContactField('historyText', text || null)}
      />
    </>
  );
}

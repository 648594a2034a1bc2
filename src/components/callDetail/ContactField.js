import { useAutoSavedField } from '../../hooks/useAutoSavedField';
import { validateText } from '../../utils/forms';
import { FieldRow } from './FieldRow';

/** Edits the one-line text field `name` of the contact of `editor` (see `useCallEditor`). */
export function ContactField({ editor, name, ...rowProps }) {
  const { contact } = editor.call;
  const field = useAutoSavedField({
    draftKey: `contact:${contact.id}:${name}`,
    savedText: contact[name] ?? '',
    validate: (text) => validateText('ContactInput', name, text),
    onSave: (text) => editor.saveContactField(name, text || null),
  });
  return <FieldRow autoCapitalize="words" {...rowProps} field={field} isSaved={editor.savedField === name} />;
}

import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCallActions } from './useCallActions';

const SAVED_DURATION_MS = 3000;

/**
 * Returns `{ call, savedField, saveCallField, saveContactField }`. Both functions take `(fieldName, value)` and
 * resolve to true once stored. `savedField` is the name of the field that was saved a moment ago, if any.
 */
export function useCallEditor(call) {
  const { updateCall, updateContact } = useCallActions();
  const [lastSave, setLastSave] = useState(null);

  useEffect(() => {
    if (!lastSave) return undefined;
    AccessibilityInfo.announceForAccessibility('Saved');
    const timer = setTimeout(() => setLastSave(null), SAVED_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastSave]);

  async function saveField(update, fieldName, value) {
    const isStored = await update(call, { [fieldName]: value });
    if (isStored) setLastSave({ fieldName });
    return isStored;
  }

  return {
    call,
    savedField: lastSave?.fieldName,
    saveCallField: (fieldName, value) => saveField(updateCall, fieldName, value),
    saveContactField: (fieldName, value) => saveField(updateContact, fieldName, value),
  };
}

import { useState } from 'react';
import { mapTextIndex } from '../utils/notes';

/**
 * Returns the `TextInput` props that keep the cursor in position when `value` is changed by someone else. The
 * selection is controlled only from such a change until the user's next input.
 */
export function useStableSelection({ value, isFocused, onChange }) {
  const [typedText, setTypedText] = useState(value);
  const [{ start, end, isControlled }, setSelection] = useState({ start: value.length, end: value.length });

  if (value !== typedText) {
    setTypedText(value);
    setSelection({
      start: mapTextIndex(start, typedText, value),
      end: mapTextIndex(end, typedText, value),
      isControlled: isFocused,
    });
  } else if (isControlled && !isFocused) {
    // Otherwise this selection would replace the one that the next tap sets.
    setSelection({ start, end });
  }

  return {
    selection: isControlled ? { start, end } : undefined,
    onSelectionChange: ({ nativeEvent }) => setSelection(nativeEvent.selection),
    onChangeText(text) {
      setTypedText(text);
      setSelection((selection) => ({ ...selection, isControlled: false }));
      onChange(text);
    },
  };
}

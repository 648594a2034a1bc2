import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDraft } from './useDraft';

const STORAGE_ERROR = "This isn't saved yet. Tap it to try again.";

/**
 * Edits `savedText`, and calls `onSave(text)` on blur and when the user leaves the page or the app.
 * `validate(text)` returns an error message or undefined; `onSave` resolves to true on success. Text that was
 * not saved is kept under `draftKey`, and a new `savedText` never replaces typed text.
 * Returns `{ inputProps, error, isFocused }`.
 */
export function useAutoSavedField({ draftKey, savedText, validate, onSave }) {
  const navigation = useNavigation();
  const [draftText, saveDraft] = useDraft(draftKey);
  const [typedText, setTypedText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  // Several of the events that commit can fire before the next render, and only the first may save.
  const uncommittedTextRef = useRef(null);

  async function commitText() {
    const text = uncommittedTextRef.current;
    if (text === null) return;
    uncommittedTextRef.current = null;
    const trimmedText = text.trim();
    const isSaved = trimmedText === savedText || (!validate(trimmedText) && (await onSave(trimmedText)));
    saveDraft(isSaved ? undefined : text);
    if (uncommittedTextRef.current === null) setTypedText(null);
  }

  const handleLeave = useEffectEvent(commitText);
  useEffect(() => {
    const removeBlurListener = navigation.addListener('blur', () => handleLeave());
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && handleLeave());
    return () => {
      removeBlurListener();
      subscription.remove();
      handleLeave();
    };
  }, [navigation]);

  const value = typedText ?? draftText ?? savedText;
  const hasDraft = draftText !== undefined;
  const storageError = typedText === null ? STORAGE_ERROR : undefined;
  return {
    isFocused,
    error: hasDraft ? (validate(value.trim()) ?? storageError) : undefined,
    inputProps: {
      value,
      onChangeText(text) {
        uncommittedTextRef.current = text;
        setTypedText(text);
      },
      onFocus() {
        setIsFocused(true);
        uncommittedTextRef.current ??= draftText ?? null;
      },
      onBlur() {
        setIsFocused(false);
        return commitText();
      },
    },
  };
}

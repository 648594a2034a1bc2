import { useImperativeHandle, useRef } from 'react';
import { Pressable, View } from 'react-native';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { PlainInput } from '../common/PlainInput';
import { SavedBadge } from './SavedBadge';

/** A `ListGroup` row that edits `field` (see `useAutoSavedField`). `ref` has `focus()`. Other props go to the input. */
export function FieldRow({
  ref,
  field,
  label,
  labelColor = 'textSecondary',
  isSaved,
  trailing,
  style,
  ...inputProps
}) {
  const styles = useCallDetailStyles();
  const layoutStyles = useLayoutStyles();
  const inputRef = useRef(null);
  const focusInput = () => inputRef.current.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <View style={styles.fieldRow}>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.field}>
        <View style={layoutStyles.cardHeader}>
          <AppText
            aria-hidden
            variant="secondary"
            color={field.isFocused ? 'accent' : labelColor}
            style={layoutStyles.shrink}
          >
            {label}
          </AppText>
          <SavedBadge isVisible={isSaved} />
        </View>
        <PlainInput
          ref={inputRef}
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          {...field.inputProps}
          {...inputProps}
          style={[styles.fieldInput, style]}
        />
        <FieldError message={field.error} />
      </Pressable>
      {trailing}
    </View>
  );
}

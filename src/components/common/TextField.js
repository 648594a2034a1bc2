import { useState } from 'react';
import { View } from 'react-native';
import { useControlStyles } from '../../styles/controlStyles';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { PlainInput } from './PlainInput';

/** A labelled input with its `hint` or `error` below. Other props, `ref` included, go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  containerStyle,
  ...inputProps
}) {
  const styles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    inputProps.onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    inputProps.onBlur?.(event);
  }

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" color="textSecondary" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.inputBox, isFocused && styles.focusedInputBox, error && styles.invalidInputBox]}>
        {leading}
        <PlainInput
          aria-label={label}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

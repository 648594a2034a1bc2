import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import limits from '../../api/generated/limits.json';
import { useAccountStyles } from '../../styles/accountStyles';
import { useControlStyles } from '../../styles/controlStyles';
import { AppText } from '../common/AppText';
import { FieldError } from '../common/FieldError';
import { PlainInput } from '../common/PlainInput';

const CODE_LENGTH = limits.fields.VerifyEmailInput.code.maxLength;
const LABEL = `${CODE_LENGTH}-digit code`;
const RULES = { validate: (code) => code.length === CODE_LENGTH || `Enter all ${CODE_LENGTH} digits.` };

/**
 * The field `code` of a react-hook-form `form`: one transparent input above a cell for each digit, so that
 * paste and autofill work. Calls `onComplete()` when the last digit is entered.
 */
export function CodeField({ form, onComplete }) {
  const styles = useAccountStyles();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control: form.control, name: 'code', rules: RULES });
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const digits = text.replace(/\D/g, '');
    // Digits that are typed or pasted after a refused code replace it.
    const isReplacement = error && value.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const code = (isReplacement ? digits.replace(value, '') : digits).slice(0, CODE_LENGTH);
    if (code === value) return;
    // Set without validation, which would report an incomplete code at each digit.
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <View style={controlStyles.field}>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {LABEL}
      </AppText>
      <View>
        <View aria-hidden style={styles.codeCells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.codeCell,
                index === activeIndex && styles.activeCodeCell,
                error && styles.invalidCodeCell,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <PlainInput
          ref={ref}
          aria-label={LABEL}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.codeInput}
        />
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useContactStyles } from '../../styles/contactStyles';
import { FIELD_MESSAGES } from '../../utils/errorMessages';
import { getFieldRules } from '../../utils/forms';
import { parsePhone } from '../../utils/phones';
import { FormTextField } from '../common/FormTextField';

export function NewContactFields({ form }) {
  const { country } = useCampaign();
  const styles = useContactStyles();
  const phoneRules = {
    validate: (text) => (parsePhone(text, country) ? undefined : FIELD_MESSAGES.invalid_phone),
  };
  const getFieldProps = (name, nextName) => ({
    control: form.control,
    name,
    rules: name === 'phone' ? phoneRules : getFieldRules('ContactInput', name),
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <>
      <View style={styles.fieldRow}>
        <FormTextField
          {...getFieldProps('firstName', 'lastName')}
          label="First name"
          autoCapitalize="words"
          autoComplete="given-name"
          containerStyle={styles.rowField}
        />
        <FormTextField
          {...getFieldProps('lastName', 'phone')}
          label="Last name"
          autoCapitalize="words"
          autoComplete="family-name"
          containerStyle={styles.rowField}
        />
      </View>
      <FormTextField {...getFieldProps('phone', 'email')} label="Phone" inputMode="tel" autoComplete="tel" />
      <FormTextField
        {...getFieldProps('email', 'employer')}
        label="Email"
        placeholder="Optional"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <FormTextField
        {...getFieldProps('employer', 'ask')}
        label="Employer"
        placeholder="Optional"
        autoCapitalize="words"
        autoComplete="organization"
      />
    </>
  );
}

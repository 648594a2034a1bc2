import { getFieldRules } from '../../utils/forms';
import { FormTextField } from '../common/FormTextField';

/** The field `email` of the API schema `schemaName`. */
export function EmailField({ schemaName, ...fieldProps }) {
  return (
    <FormTextField
      name="email"
      label="Email"
      rules={getFieldRules(schemaName, 'email')}
      inputMode="email"
      autoComplete="email"
      // iOS saves a password under the field with this content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

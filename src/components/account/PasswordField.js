import { useState } from 'react';
import limits from '../../api/generated/limits.json';
import { getFieldRules } from '../../utils/forms';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

/** The field `password` of the API schema `schemaName`. With `isNew`, a password manager offers to create one. */
export function PasswordField({ schemaName, isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const { minLength } = limits.fields[schemaName].password;
  return (
    <FormTextField
      name="password"
      label="Password"
      rules={getFieldRules(schemaName, 'password')}
      hint={isNew ? `At least ${minLength} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${minLength};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          size={20}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

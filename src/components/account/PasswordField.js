import { useState } from 'react';
import limits from '../../api/generated/limits.json';
import { getFieldRules } from '../../utils/forms';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

/** The field `name` of the API schema `schemaName`. With `isNew`, a password manager offers to create one. */
export function PasswordField({ schemaName, name = 'password', isNew = false, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  const { minLength } = limits.fields[schemaName][name];
  return (
    <FormTextField
      name={name}
      label="Password"
      rules={getFieldRules(schemaName, name)}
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

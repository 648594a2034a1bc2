import limits from '../api/generated/limits.json';
import { describeError, describeFieldError, FIELD_MESSAGES } from './errorMessages';
import { formatCount } from './numbers';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/;

/** Returns the error message for `text` as the field `fieldName` of the API schema `schemaName`, or undefined. */
export function validateText(schemaName, fieldName, text) {
  const { isRequired, minLength = 0, maxLength, format } = limits.fields[schemaName][fieldName];
  if (text.trim() === '') return isRequired ? FIELD_MESSAGES.required : undefined;
  if (text.length < minLength) return `Use at least ${minLength} characters.`;
  if (text.length > maxLength) return `Use at most ${formatCount(maxLength)} characters.`;
  if (format === 'email' && !EMAIL_PATTERN.test(text.trim())) return FIELD_MESSAGES.invalid_email;
  return undefined;
}

/** Returns react-hook-form rules that apply `validateText`. */
export function getFieldRules(schemaName, fieldName) {
  return { validate: (text) => validateText(schemaName, fieldName, text ?? '') };
}

/**
 * Shows a failed request in a react-hook-form `form`: each field error under its field, and anything else as
 * `formState.errors.root`. `fieldNames` maps request fields to form fields where their names differ.
 */
export function showRequestError(form, error, fieldNames = {}) {
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([requestField, fieldCode]) => [
      fieldNames[requestField] ?? requestField,
      describeFieldError(requestField, fieldCode),
    ])
    .filter(([formField]) => form.getValues(formField) !== undefined);
  for (const [formField, message] of fieldErrors)
    form.setError(formField, { message }, { shouldFocus: true });
  if (fieldErrors.length === 0) form.setError('root', { message: describeError(error) });
}

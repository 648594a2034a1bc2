import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A `TextField` bound to the field `name` of a react-hook-form `control`. See `getFieldRules` for `rules`. */
export function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}

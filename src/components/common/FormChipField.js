import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from './AppText';
import { ChipGroup } from './ChipGroup';
import { FieldError } from './FieldError';

/** A labelled `ChipGroup` bound to the field `name`. `fallbackValue` is selected while the field is null. */
export function FormChipField({ control, name, label, options, fallbackValue }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <ChipGroup
        label={label}
        options={options}
        value={field.value ?? fallbackValue}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

import { View } from 'react-native';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useControlStyles } from '../../styles/controlStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { getForeignZoneName } from '../../utils/dates';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon } from './Icon';

/**
 * Edits the Date `value` in `timeZone`. With `hasTime`, the pickers are labelled "<label> date" and "<label> time".
 * `timePickerProps` override the props of the time picker.
 */
export function DateTimeField({
  label,
  icon = 'calendar-outline',
  hasTime,
  timePickerProps,
  error,
  ...pickerProps
}) {
  const { DateTimePicker } = useAdapters();
  const styles = useControlStyles();
  const layoutStyles = useLayoutStyles();
  const zoneName = hasTime && getForeignZoneName(pickerProps.value, pickerProps.timeZone);
  return (
    <View style={styles.field}>
      <View style={styles.dateTimeRow}>
        <View style={styles.dateTimeLabel}>
          <Icon name={icon} color="accent" />
          <AppText aria-hidden>{label}</AppText>
        </View>
        <View style={layoutStyles.wrappingRow}>
          <DateTimePicker {...pickerProps} mode="date" label={hasTime ? `${label} date` : label} />
          {hasTime && (
            <DateTimePicker {...pickerProps} {...timePickerProps} mode="time" label={`${label} time`} />
          )}
        </View>
      </View>
      {zoneName && (
        <AppText variant="secondary" color="textSecondary">
          {`In the campaign's time zone (${zoneName})`}
        </AppText>
      )}
      <FieldError message={error} />
    </View>
  );
}

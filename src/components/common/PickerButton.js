import { useControlStyles } from '../../styles/controlStyles';
import { formatDay, formatTime } from '../../utils/dates';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Shows the date or the time (`mode`) that a picker dialog edits. */
export function PickerButton({ label, mode, value, timeZone, onPress }) {
  const styles = useControlStyles();
  const text = mode === 'date' ? formatDay(value, timeZone) : formatTime(value, timeZone);
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.pickerButton}>
      <AppText variant="strong">{text}</AppText>
    </Touchable>
  );
}

import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { PickerButton } from '../components/common/PickerButton';
import { useTheme } from '../contexts/ThemeContext';

/** Shows the date or the time (`mode`) of `value` in `timeZone`, and opens the system picker on press. */
export function DateTimePicker({ label, mode, value, timeZone, minimumDate, onChange }) {
  const { scheme, colors } = useTheme();
  const pickerProps = {
    mode,
    value,
    timeZoneName: timeZone,
    minimumDate: mode === 'date' ? minimumDate : undefined,
    onValueChange: (event, date) => onChange(date),
  };

  if (Platform.OS === 'android') {
    const openPicker = () => DateTimePickerAndroid.open(pickerProps);
    return <PickerButton label={label} mode={mode} value={value} timeZone={timeZone} onPress={openPicker} />;
  }
  return (
    <NativeDateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={scheme}
      accentColor={colors.accent}
    />
  );
}

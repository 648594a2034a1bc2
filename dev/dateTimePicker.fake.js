import { Text } from 'react-native';

/** Has the props of `DateTimePicker`. A test picks a date with `fireEvent(getByLabelText(label), 'change', date)`. */
export function FakeDateTimePicker({ label, value }) {
  return <Text aria-label={label}>{value.toISOString()}</Text>;
}

import { View } from 'react-native';
import { useControlStyles } from '../../styles/controlStyles';
import { Chip } from './Chip';

/** A single choice among `options`, each `{ value, label }`. The chips wrap onto further lines. */
export function ChipGroup({ label, options, value, onChange, style }) {
  const styles = useControlStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.chipGroup, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { useControlStyles } from '../../styles/controlStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One option of a `ChipGroup`. */
export function Chip({ label, isSelected = false, onPress, role = 'radio' }) {
  const styles = useControlStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

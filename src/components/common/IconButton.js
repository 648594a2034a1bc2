import { useControlStyles } from '../../styles/controlStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = 'accent', size = 24, isDisabled, onPress }) {
  const styles = useControlStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.iconButton}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

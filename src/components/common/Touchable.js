import { Pressable } from 'react-native';
import { useControlStyles } from '../../styles/controlStyles';

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, ...pressableProps }) {
  const styles = useControlStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

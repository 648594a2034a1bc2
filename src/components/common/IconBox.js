import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { Icon } from './Icon';

/** `tone` is `accent`, `success`, `warning`, `danger` or `neutral`. */
export function IconBox({ icon, tone = 'accent', size = 36 }) {
  const { colors } = useTheme();
  const styles = useLayoutStyles();
  const boxStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View style={[styles.centeredBox, boxStyle]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

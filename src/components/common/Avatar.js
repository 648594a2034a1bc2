import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { getNameInitials } from '../../utils/names';
import { AppText } from './AppText';

export function Avatar({ name, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const styles = useLayoutStyles();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View aria-hidden style={[styles.centeredBox, circleStyle]}>
      <AppText color={tone} allowFontScaling={false} style={{ fontSize: size * 0.36, fontWeight: '700' }}>
        {getNameInitials(name)}
      </AppText>
    </View>
  );
}

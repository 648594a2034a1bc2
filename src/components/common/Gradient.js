import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from '../../contexts/ThemeContext';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

export function Gradient(viewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.primary, colors.gradientEnd]} start={START} end={END} {...viewProps} />
  );
}

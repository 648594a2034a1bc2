import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';

/** The path of assets/source/mark.svg. */
const MARK_PATH =
  'M24 37a28 28 0 1 1 28 28h-8v9.5a6 6 0 0 1-1.8 4.3L30 90.5c-2.2 2.2-6 .6-6-2.5zM42.2 34.8a4.53 4.53 0 0 0-6.4 6.4l9 9a4.53 4.53 0 0 0 6.4 0l17-17a4.53 4.53 0 0 0-6.4-6.4L48 40.6z';

/** Pledgeline's mark, for use on the gradient. */
export function BrandMark({ size }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="8 8 84 84">
      <Path d={MARK_PATH} fill={colors.onPrimary} fillRule="evenodd" />
    </Svg>
  );
}

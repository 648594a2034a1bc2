import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { Gradient } from './Gradient';

/** The page's one highlighted card. Its text uses the color `onPrimary`. */
export function GradientCard({ style, children }) {
  const styles = useLayoutStyles();
  return (
    <View style={styles.gradientCardShadow}>
      <Gradient style={[styles.gradientCard, style]}>{children}</Gradient>
    </View>
  );
}

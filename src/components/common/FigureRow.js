import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatCount } from '../../utils/numbers';
import { AppText } from './AppText';

/** A row of counts on a `GradientCard`. `figures` are `{ count, label }`. */
export function FigureRow({ figures }) {
  const styles = useLayoutStyles();
  return (
    <View style={styles.figureRow}>
      {figures.map(({ count, label }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="amount" color="onPrimary">
            {formatCount(count)}
          </AppText>
          <AppText variant="secondary" color="onPrimary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

import { View } from 'react-native';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from './AppText';
import { IconBox } from './IconBox';
import { Touchable } from './Touchable';

/** Lays out `MetricCard`s three to a line, or fewer where a value needs the width. */
export function MetricRow({ children }) {
  return <View style={useLayoutStyles().metricRow}>{children}</View>;
}

export function MetricCard({ icon, tone, value, label, onPress }) {
  const styles = useLayoutStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${value} ${label}`}
      onPress={onPress}
      style={[styles.card, styles.metricCard]}
    >
      <IconBox icon={icon} tone={tone} />
      <AppText variant="metric" style={styles.metricValue}>
        {value}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
    </Container>
  );
}

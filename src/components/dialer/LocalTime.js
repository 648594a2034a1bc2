import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useDialerStyles } from '../../styles/dialerStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatLocalTime, isWithinCallingHours } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function LocalTime({ timeZones }) {
  const styles = useDialerStyles();
  const layoutStyles = useLayoutStyles();
  const now = useNow();
  const time = formatLocalTime(now, timeZones);
  if (!time) return null;

  const isCallingHour = isWithinCallingHours(now, timeZones);
  const color = isCallingHour ? 'accent' : 'warning';
  return (
    <View style={styles.localTime}>
      <Icon name={isCallingHour ? 'time-outline' : 'moon'} size={16} color={color} />
      <AppText variant="strong" color={color} style={layoutStyles.shrink}>
        {isCallingHour ? `${time} local time` : `${time} · outside calling hours`}
      </AppText>
    </View>
  );
}

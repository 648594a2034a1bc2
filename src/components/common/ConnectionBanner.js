import { useNavigation, useRoute } from '@react-navigation/native';
import { useTheme } from '../../contexts/ThemeContext';
import { useUnsentWrites } from '../../hooks/useWrites';
import { useIsOnline } from '../../stores/connectionStore';
import { useFeedbackStyles } from '../../styles/feedbackStyles';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { describeWriteCount } from '../../utils/labels';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: 6, bottom: 6 };

/** Returns null while there is nothing to report. A write on its first upload is not reported. */
function describeSyncState(isOnline, writes) {
  const refusedWrites = writes.filter((write) => write.refusal);
  if (refusedWrites.length > 0) {
    const prefix = isOnline ? '' : 'No connection · ';
    return {
      tone: 'danger',
      icon: 'alert-circle',
      text: `${prefix}${describeWriteCount(refusedWrites)} not saved`,
    };
  }
  if (!isOnline) {
    const suffix = writes.length > 0 ? ` · ${describeWriteCount(writes)} waiting to send` : '';
    return { tone: 'warning', icon: 'cloud-offline', text: `No connection${suffix}` };
  }
  if (writes.some((write) => write.isPostponed)) {
    return { tone: 'warning', icon: 'cloud-upload', text: `${describeWriteCount(writes)} waiting to send` };
  }
  return null;
}

export function ConnectionBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { colors } = useTheme();
  const styles = useFeedbackStyles();
  const layoutStyles = useLayoutStyles();
  const syncState = describeSyncState(useIsOnline(), useUnsentWrites());
  if (!syncState || route.name === 'UnsentChanges') return null;

  const { tone, icon, text } = syncState;
  return (
    <Touchable
      aria-label={text}
      aria-live="polite"
      hitSlop={HIT_SLOP}
      onPress={() => navigation.navigate('UnsentChanges')}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={15} color={tone} />
      <AppText variant="label" color={tone} style={layoutStyles.shrink}>
        {text}
      </AppText>
      <Icon name="chevron-forward" size={14} color={tone} />
    </Touchable>
  );
}

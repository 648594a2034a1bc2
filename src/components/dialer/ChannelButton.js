import { useNavigation } from '@react-navigation/native';
import { useLiveStyles } from '../../styles/liveStyles';
import { CHANNEL_DISPLAY } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

/** Names the `channel` of the next call, and opens the page that changes it. */
export function ChannelButton({ channel }) {
  const styles = useLiveStyles();
  const navigation = useNavigation();
  const { label } = CHANNEL_DISPLAY[channel];
  return (
    <Touchable
      aria-label={`How you call: ${label}`}
      onPress={() => navigation.navigate('CallSettings')}
      style={styles.channelButton}
    >
      <AppText variant="label" color="accent">
        {label}
      </AppText>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

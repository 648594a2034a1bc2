import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTextStyles } from '../../styles/textStyles';
import { formatTime } from '../../utils/dates';
import { describeTextStatus } from '../../utils/texts';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

function OutboundStatus({ text, timeText, onRetry }) {
  const styles = useTextStyles();
  const user = useCurrentUser();
  const isFailed = text.status === 'failed';
  const sender = text.isAutomatic ? 'Automatic reply' : text.senderId !== user.id && text.senderName;
  return (
    <View style={styles.outboundStatus}>
      <AppText variant="caption" color={isFailed ? 'danger' : 'textSecondary'}>
        {[sender, timeText, describeTextStatus(text)].filter(Boolean).join(' · ')}
      </AppText>
      {isFailed && onRetry && (
        <Touchable aria-label="Retry this text" onPress={() => onRetry(text)} style={styles.inlineAction}>
          <AppText variant="label" color="accent">
            Retry
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** `onRetry` is omitted while no text can be sent. */
export function TextBubble({ text, onRetry }) {
  const styles = useTextStyles();
  const { timeZone } = useCampaign();
  const isOutbound = text.direction === 'out';
  const isFailed = text.status === 'failed';
  const timeText = formatTime(text.createdAt, timeZone);
  return (
    <>
      <View
        style={[
          styles.bubble,
          isOutbound ? styles.outboundBubble : styles.inboundBubble,
          isFailed && styles.failedBubble,
        ]}
      >
        <AppText selectable color={isOutbound && !isFailed ? 'onPrimary' : 'text'}>
          {text.body}
        </AppText>
      </View>
      {isOutbound ? (
        <OutboundStatus text={text} timeText={timeText} onRetry={onRetry} />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {`Received ${timeText}`}
        </AppText>
      )}
    </>
  );
}

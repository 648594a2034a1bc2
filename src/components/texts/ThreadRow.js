import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useDraft } from '../../hooks/useDraft';
import { getTextDraftKey } from '../../hooks/useTextDraft';
import { useTextStyles } from '../../styles/textStyles';
import { formatDay, formatTime, getDayOffset } from '../../utils/dates';
import { describeTextStatus, getThreadName } from '../../utils/texts';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { IconBox } from '../common/IconBox';
import { Touchable } from '../common/Touchable';
import { UnreadCount } from './UnreadCount';

function getPreview({ lastText, unreadCount }, draft) {
  if (unreadCount > 0) return { text: lastText.body, color: 'text' };
  if (draft) return { text: `Draft: ${draft.body}`, color: 'accent' };
  if (lastText.status === 'failed') return { text: describeTextStatus(lastText), color: 'danger' };
  return { text: lastText.body, color: 'textSecondary' };
}

export function ThreadRow({ thread, isFirst, isLast }) {
  const navigation = useNavigation();
  const styles = useTextStyles();
  const { timeZone, country } = useCampaign();
  const [draft] = useDraft(getTextDraftKey(thread.id));
  const { contact, unreadCount, lastText } = thread;
  const name = getThreadName(thread, country);
  const preview = getPreview(thread, draft);
  const isOptedOut = thread.optOutSources.length > 0;
  const formatAge = getDayOffset(lastText.createdAt, timeZone) === 0 ? formatTime : formatDay;
  const timeText = formatAge(lastText.createdAt, timeZone);
  const labelParts = [
    name,
    unreadCount > 0 && `${unreadCount} unread`,
    isOptedOut && 'opted out',
    preview.text,
    timeText,
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={[styles.threadRow, isFirst && styles.firstThreadRow, isLast && styles.lastThreadRow]}
    >
      {contact ? (
        <Avatar name={name} tone={isOptedOut ? 'neutral' : 'accent'} />
      ) : (
        <IconBox icon="help" tone="neutral" size={40} />
      )}
      <View style={styles.fill}>
        <View style={styles.threadLine}>
          <AppText variant="strong" numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <AppText variant="caption" color={unreadCount > 0 ? 'accent' : 'textSecondary'}>
            {timeText}
          </AppText>
        </View>
        <View style={styles.threadLine}>
          <AppText variant="secondary" color={preview.color} numberOfLines={2} style={styles.fill}>
            {preview.text.replaceAll('\n', ' ')}
          </AppText>
          {isOptedOut && <Badge label="Opted out" tone="danger" />}
          <UnreadCount count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

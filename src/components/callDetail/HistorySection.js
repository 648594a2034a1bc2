import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useContactHistory } from '../../hooks/useContactHistory';
import { useCallDetailStyles } from '../../styles/callDetailStyles';
import { formatDayAndTime } from '../../utils/dates';
import { describeError } from '../../utils/errorMessages';
import { describeOutcome, OUTCOME_DISPLAY } from '../../utils/labels';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';

const NO_RESULT_DISPLAY = { icon: 'document-text', tone: 'neutral' };

function describeEntry(result) {
  if (result.outcome) return describeOutcome(result);
  return result.endReason === 'dropped' ? 'Call dropped' : 'No result saved';
}

function HistoryEntry({ entry: { result, writeId }, onPress }) {
  const isUnsent = Boolean(writeId);
  const styles = useCallDetailStyles();
  const { timeZone } = useCampaign();
  const { icon, tone } = OUTCOME_DISPLAY[result.outcome] ?? NO_RESULT_DISPLAY;
  const details = [
    formatDayAndTime(result.startedAt, timeZone),
    isUnsent ? 'Not sent yet' : result.callerName,
  ];
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.historyEntry}>
      <IconBox icon={icon} tone={tone} />
      <View style={styles.historyText}>
        <AppText variant="strong">{describeEntry(result)}</AppText>
        <AppText variant="secondary" color={isUnsent ? 'warning' : 'textSecondary'}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {Boolean(result.notes) && <AppText>{result.notes}</AppText>}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

/** The results of every call to the contact of `call`. A tap corrects one. */
export function HistorySection({ call }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { contact } = call;
  const { entries, isLoading, error, refetch } = useContactHistory(contact);

  function getPressHandler({ attempt, writeId }) {
    if (writeId) return () => navigation.navigate('Result', { writeId });
    if (!attempt?.outcome) return undefined;
    return () => navigation.navigate('Result', { contact, call, attempt });
  }

  return (
    <>
      <SectionHeading
        title="History"
        action={{ label: 'Log a result', onPress: () => navigation.navigate('Result', { contact, call }) }}
      />
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <HistoryEntry key={entry.id} entry={entry} onPress={getPressHandler(entry)} />
          ))}
        </ListGroup>
      )}
      {entries.length === 0 && !isLoading && !error && (
        <ListGroup>
          <ListRow
            leading={<IconBox icon="call-outline" tone="neutral" />}
            title="No calls yet"
            subtitle={`Each result for ${contact.firstName} shows up here.`}
          />
        </ListGroup>
      )}
      {isLoading && (
        <ActivityIndicator accessible accessibilityLabel="Loading history" color={colors.accent} />
      )}
      {error && (
        <Notice
          tone="neutral"
          title="Couldn't load the full history"
          message={describeError(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
    </>
  );
}

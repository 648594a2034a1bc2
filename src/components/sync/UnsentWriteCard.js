import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { requestConfirmation, showToast } from '../../stores/feedbackStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { formatDayAndTime } from '../../utils/dates';
import { describeRefusal, describeWrite } from '../../utils/describeWrite';
import { STORAGE_ERROR_MESSAGE } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { Notice } from '../common/Notice';

const showStorageError = () => showToast({ tone: 'danger', message: STORAGE_ERROR_MESSAGE });

/** Returns the `[routeName, params]` of the page on which `write` can be corrected, or null. */
function getEditRoute({ id, type, payload: { callId, contactId, patch } }) {
  if (type === 'saveResult') return ['Result', { writeId: id }];
  return patch && !patch.status ? ['CallDetail', { callId, contactId }] : null;
}

function RefusalActions({ write, summary }) {
  const navigation = useNavigation();
  const styles = useLayoutStyles();
  const { writeQueue } = useWorkspace();
  const { refusal, payload } = write;
  const editRoute = useCampaign().id === write.campaignId && getEditRoute(write);
  const isConflict = refusal.code === 'result_conflict';

  function sendAgain() {
    const result = isConflict && { ...payload.result, revision: refusal.details.attempt.revision + 1 };
    writeQueue.retry(write.id, result && { ...payload, result }).catch(showStorageError);
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Discard this change?',
      message: `"${summary}" for ${write.subject} exists only on this phone. It can't be brought back.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discard(write.id).catch(showStorageError);
  }

  return (
    <View style={styles.wrappingRow}>
      <Button
        isCompact
        variant="secondary"
        label={isConflict ? 'Use mine' : 'Try again'}
        onPress={sendAgain}
      />
      {editRoute && (
        <Button
          isCompact
          variant="secondary"
          label="Edit"
          onPress={() => navigation.navigate(...editRoute)}
        />
      )}
      <Button isCompact variant="plainDanger" label="Discard" onPress={confirmDiscard} />
    </View>
  );
}

export function UnsentWriteCard({ write }) {
  const styles = useLayoutStyles();
  const { timeZone } = useCampaign();
  const { icon, summary, text } = describeWrite(write);
  const tone = write.refusal ? 'danger' : 'warning';
  return (
    <Card style={styles.column}>
      <View style={styles.row}>
        <IconBox icon={icon} tone={tone} size={40} />
        <View style={styles.fill}>
          <AppText variant="strong">{write.subject}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {`${summary} · ${formatDayAndTime(write.createdAt, timeZone)}`}
          </AppText>
        </View>
        <Badge tone={tone} label={write.refusal ? 'Not saved' : 'Waiting'} />
      </View>
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {write.refusal && <Notice tone="danger" message={describeRefusal(write.refusal)} />}
      {write.refusal && <RefusalActions write={write} summary={summary} />}
    </Card>
  );
}

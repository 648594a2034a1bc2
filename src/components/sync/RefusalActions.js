import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { requestConfirmation, showStorageErrorToast } from '../../stores/feedbackStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { Button } from '../common/Button';

/** Returns the `[routeName, params]` of the page on which `write` can be corrected, or null. */
function getEditRoute({ id, type, refusal, payload: { callId, contactId, patch } }) {
  if (type === 'saveResult') return ['Result', { writeId: id }];
  if (!patch || patch.status || refusal.code === 'not_found') return null;
  return ['CallDetail', { callId, contactId }];
}

/** The buttons that resolve the refused `write`. `summary` is from `describeWrite`. */
export function RefusalActions({ write, summary }) {
  const navigation = useNavigation();
  const styles = useLayoutStyles();
  const { writeQueue } = useWorkspace();
  const { refusal, payload } = write;
  const editRoute = useCampaign().id === write.campaignId && getEditRoute(write);
  const isConflict = refusal.code === 'result_conflict';
  const requiresEdit = Boolean(editRoute) && refusal.code === 'validation_failed';
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.grow };

  function resendWrite() {
    const result = isConflict && { ...payload.result, revision: refusal.details.attempt.revision + 1 };
    writeQueue.retry(write.id, result && { ...payload, result }).catch(showStorageErrorToast);
  }

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: isConflict ? 'Discard your result?' : 'Discard this change?',
      message: `“${summary}” for ${write.subject} exists only on this phone. It can't be brought back.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discard(write.id).catch(showStorageErrorToast);
  }

  return (
    <View style={styles.wrappingRow}>
      {!requiresEdit && (
        <Button {...buttonProps} label={isConflict ? 'Use mine' : 'Try again'} onPress={resendWrite} />
      )}
      {editRoute && (
        <Button {...buttonProps} label="Edit" onPress={() => navigation.navigate(...editRoute)} />
      )}
      <Button {...buttonProps} variant="plainDanger" label="Discard" onPress={confirmDiscard} />
    </View>
  );
}

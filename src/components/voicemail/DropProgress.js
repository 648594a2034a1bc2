import { View } from 'react-native';
import { useCallController } from '../../contexts/CallControllerContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { useVoicemails } from '../../hooks/useVoicemails';
import { showErrorToast } from '../../stores/feedbackStore';
import { useVoicemailStyles } from '../../styles/voicemailStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconBox } from '../common/IconBox';
import { ProgressBar } from '../common/ProgressBar';

const PROGRESS_INTERVAL_MS = 250;

function describeStep({ voicemailDrop, isMachineDetected }, firstName) {
  if (voicemailDrop.state === 'playing')
    return { title: 'Leaving your message', hint: 'The call ends when it finishes.' };
  if (isMachineDetected)
    return { title: 'Waiting for the beep', hint: "You don't need to stay on the line." };
  return { title: 'Voicemail is ready', hint: `If ${firstName} picks up, just talk.` };
}

function PlaybackProgress({ startedAt, voicemailId }) {
  const now = useNow(PROGRESS_INTERVAL_MS);
  const voicemail = useVoicemails().data?.find(({ id }) => id === voicemailId);
  if (!voicemail) return null;
  const fraction = (now - Date.parse(startedAt)) / (voicemail.durationSec * 1000);
  return <ProgressBar label="Message played" fraction={Math.min(1, Math.max(0, fraction))} />;
}

/** The state of the active drop of `activeCall`, and the button that leaves the call to it. */
export function DropProgress({ activeCall, contact }) {
  const styles = useVoicemailStyles();
  const { cancelDrop, detach } = useCallController();
  const { voicemailDrop, voicemailId, isMachineDetected, isDetaching, sessionId } = activeCall;
  const isPlaying = voicemailDrop.state === 'playing';
  const { title, hint } = describeStep(activeCall, contact.firstName);
  useAnnouncement(title);
  return (
    <Card style={styles.section}>
      <View style={styles.playerRow}>
        <IconBox icon="recording" tone={isPlaying ? 'success' : 'accent'} />
        <View style={styles.playerText}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {hint}
          </AppText>
        </View>
        {!isPlaying && (
          <View style={styles.menuButton}>
            <Button
              label="Cancel"
              aria-label="Cancel voicemail"
              variant="plain"
              isCompact
              onPress={() => cancelDrop().catch(showErrorToast)}
            />
          </View>
        )}
      </View>
      {isPlaying && (
        <PlaybackProgress startedAt={voicemailDrop.playbackStartedAt} voicemailId={voicemailId} />
      )}
      {isMachineDetected && (
        <Button
          label={sessionId ? 'Go to next call' : 'Leave the call'}
          trailingIcon="arrow-forward"
          isLoading={isDetaching}
          onPress={() => detach().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

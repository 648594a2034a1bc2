import { RecordStep } from '../../components/voicemail/RecordStep';
import { SaveStep } from '../../components/voicemail/SaveStep';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecorder } from '../../hooks/useRecorder';

export function RecordVoicemailPage() {
  const recorder = useRecorder();
  useDiscardGuard(recorder.phase !== 'idle', {
    title: 'Discard this recording?',
    message: "It hasn't been saved yet.",
  });
  if (!recorder.recording) return <RecordStep recorder={recorder} />;
  return <SaveStep recording={recorder.recording} onDiscard={recorder.discard} />;
}

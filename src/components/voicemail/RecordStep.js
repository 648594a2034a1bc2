import { useAdapters } from '../../contexts/AdaptersContext';
import { useIsAudioBusy } from '../../hooks/useIsAudioBusy';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { RecorderCard } from './RecorderCard';
import { ScriptCard } from './ScriptCard';

const PROBLEM_MESSAGES = {
  too_short: 'That was too short to keep. Tap Record, then read your message.',
  failed: "Couldn't record. Close other apps that use the microphone and try again.",
};

/** `recorder` comes from `useRecorder`. */
export function RecordStep({ recorder: { phase, problem, durationMs, levels, start, stop } }) {
  const { systemSettings } = useAdapters();
  const isAudioBusy = useIsAudioBusy();
  const isRecording = phase === 'recording' || phase === 'stopping';

  const footer = isRecording ? (
    <Button label="Stop" icon="stop" variant="destructive" isLoading={phase === 'stopping'} onPress={stop} />
  ) : (
    <>
      <FooterNote text={isAudioBusy && 'You can record once your call has ended.'} />
      <Button
        label="Record"
        icon="mic"
        isLoading={phase === 'starting'}
        isDisabled={isAudioBusy}
        onPress={start}
      />
    </>
  );
  return (
    <Page title="New voicemail" leading="close" footer={footer}>
      {problem === 'microphone_denied' && (
        <Notice
          tone="danger"
          icon="mic-off"
          title="Microphone access is off"
          message="Allow the microphone in Settings, then tap Record."
          action={{ label: 'Open Settings', onPress: systemSettings.openSettings }}
        />
      )}
      {problem in PROBLEM_MESSAGES && <Notice tone="danger" message={PROBLEM_MESSAGES[problem]} />}
      <RecorderCard isRecording={isRecording} durationMs={durationMs} levels={levels} />
      <ScriptCard title="Suggested script" variant="large" />
      <Notice message="Name the campaign first and give a call-back number. Leave out the donor's name, since everyone hears the same recording." />
    </Page>
  );
}

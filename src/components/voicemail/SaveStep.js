import { useNavigation } from '@react-navigation/native';
import { usePlayback } from '../../hooks/usePlayback';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useVoicemailActions } from '../../hooks/useVoicemails';
import { useIsOnline } from '../../stores/connectionStore';
import { requestConfirmation, showToast } from '../../stores/feedbackStore';
import { FooterNote } from '../callList/FooterNote';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { FormFooter } from '../settings/FormFooter';
import { PlayerCard } from './PlayerCard';
import { VoicemailFields } from './VoicemailFields';

/** Plays back, names and uploads a new `recording`. */
export function SaveStep({ recording, onDiscard }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const playback = usePlayback();
  const { createVoicemail } = useVoicemailActions();
  const request = useRequestForm({
    defaultValues: { name: '', isIdentificationConfirmed: false },
    sendValues: (values) => createVoicemail({ ...values, id: recording.id, formPart: recording.formPart }),
    onSuccess() {
      navigation.popTo('Main', { screen: 'Voicemails' });
      showToast({ tone: 'success', message: 'Voicemail saved' });
    },
  });

  async function confirmNewRecording() {
    const options = { icon: 'mic', title: 'Record it again?', message: 'This recording will be discarded.' };
    if (await requestConfirmation({ ...options, confirmLabel: 'Discard', isDestructive: true })) onDiscard();
  }

  const footer = (
    <>
      <FooterNote text={!isOnline && 'No connection. Keep this open to save when you are back online.'} />
      <FormFooter request={request} label="Save voicemail" isDisabled={!isOnline} />
    </>
  );
  return (
    <Page title="New voicemail" leading="close" footer={footer}>
      <PlayerCard recording={recording} title="Your recording" playback={playback} />
      <VoicemailFields control={request.form.control} />
      <Button
        label="Record again"
        icon="refresh"
        variant="plain"
        isDisabled={request.isSubmitting}
        onPress={confirmNewRecording}
      />
    </Page>
  );
}

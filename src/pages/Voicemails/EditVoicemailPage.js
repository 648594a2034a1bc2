import { Page } from '../../components/common/Page';
import { FormFooter } from '../../components/settings/FormFooter';
import { PlayerCard } from '../../components/voicemail/PlayerCard';
import { VoicemailFields } from '../../components/voicemail/VoicemailFields';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlayback } from '../../hooks/usePlayback';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useVoicemailActions } from '../../hooks/useVoicemails';
import { showToast } from '../../stores/feedbackStore';

/** Route parameters: `{ voicemail }`. */
export function EditVoicemailPage({ navigation, route }) {
  const { voicemail } = route.params;
  const { name, isIdentificationConfirmed } = voicemail;
  const playback = usePlayback();
  const { updateVoicemail } = useVoicemailActions();
  const request = useRequestForm({
    defaultValues: { name, isIdentificationConfirmed },
    sendValues(values) {
      const changedEntries = Object.entries(values).filter(
        ([fieldName, value]) => value !== voicemail[fieldName],
      );
      return updateVoicemail(voicemail, Object.fromEntries(changedEntries));
    },
    onSuccess() {
      navigation.popTo('Main', { screen: 'Voicemails' });
      showToast({ tone: 'success', message: 'Voicemail saved' });
    },
  });
  const { control, formState } = request.form;
  useDiscardGuard(formState.isDirty, {
    title: 'Discard your changes?',
    message: "They haven't been saved yet.",
  });

  return (
    <Page title="Edit voicemail" leading="close" footer={<FormFooter request={request} label="Save" />}>
      <PlayerCard recording={voicemail} title={name} playback={playback} />
      <VoicemailFields control={control} />
    </Page>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useResultForm } from '../../hooks/useResultForm';
import { setDraft } from '../../stores/createDraftStore';
import { requestConfirmation } from '../../stores/feedbackStore';
import { ResultForm } from './ResultForm';

/** The Result form of `target` as a page of its own, which closes on Save. See `useResultForm`. */
export function ResultEditor({ target, draftKey, notice, saveLabel = 'Save' }) {
  const navigation = useNavigation();
  const { draftStore } = useWorkspace();
  const form = useResultForm(target, draftKey);
  const [isClosing, setIsClosing] = useState(false);

  useBackInterceptor(form.isEdited && !isClosing, async () => {
    const isConfirmed = await requestConfirmation({
      title: target.saved ? 'Discard your changes?' : 'Close without a result?',
      message: `What you entered for ${target.name} won't be saved.`,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    setIsClosing(isConfirmed);
  });

  // The draft is removed on unmount, so that the form does not reset while the page slides away.
  useEffect(() => {
    if (!isClosing) return undefined;
    navigation.goBack();
    return () => setDraft(draftStore, draftKey, undefined);
  }, [isClosing, navigation, draftStore, draftKey]);

  return (
    <ResultForm
      form={form}
      title={target.saved ? 'Edit result' : 'How did it go?'}
      notice={notice}
      saveAction={{ label: saveLabel, onSaved: () => setIsClosing(true) }}
    />
  );
}

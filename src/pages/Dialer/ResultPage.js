import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { RefusedResultNotice } from '../../components/result/RefusedResultNotice';
import { ResultForm } from '../../components/result/ResultForm';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useResultForm } from '../../hooks/useResultForm';
import { useResultTarget } from '../../hooks/useResultTarget';
import { setDraft } from '../../stores/createDraftStore';
import { requestConfirmation } from '../../stores/feedbackStore';
import { getResultDraftKey } from '../../utils/activeCall';

function ResultEditor({ target }) {
  const navigation = useNavigation();
  const { draftStore } = useWorkspace();
  // A new result gets a new attempt id each time the page opens, so its draft is keyed by the contact.
  const draftKey = getResultDraftKey(target.saved ? target.attemptId : target.contactId);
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
      notice={target.refusal && <RefusedResultNotice refusal={target.refusal} />}
      saveAction={{ label: 'Save', onSaved: () => setIsClosing(true) }}
    />
  );
}

/**
 * A result outside the Dialer. Route parameters: `{ contact, call? }` logs a call that came in, and with
 * `attempt` corrects that saved result; `{ writeId }` edits a queued or refused `saveResult` write.
 */
export function ResultPage({ navigation, route }) {
  const target = useResultTarget(route.params);
  if (target) return <ResultEditor target={target} />;
  return (
    <Page title="Edit result" leading="close">
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title="Already sent"
        message="This result has been saved. To change it, open it from the person's history."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Page>
  );
}

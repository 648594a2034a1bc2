import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { RefusedResultNotice } from '../../components/result/RefusedResultNotice';
import { ResultEditor } from '../../components/result/ResultEditor';
import { useResultTarget } from '../../hooks/useResultTarget';
import { getResultDraftKey } from '../../utils/activeCall';

/**
 * A result outside the Dialer. Route parameters: `{ contact, call? }` logs a call that came in, and with
 * `attempt` corrects that saved result; `{ writeId }` edits a queued or refused `saveResult` write.
 */
export function ResultPage({ navigation, route }) {
  const target = useResultTarget(route.params);
  if (target) {
    // A new result gets a new attempt id each time the page opens, so its draft is keyed by the contact.
    const draftKey = getResultDraftKey(target.saved ? target.attemptId : target.contactId);
    const notice = target.refusal && <RefusedResultNotice refusal={target.refusal} />;
    return <ResultEditor target={target} draftKey={draftKey} notice={notice} />;
  }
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

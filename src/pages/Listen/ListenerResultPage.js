import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { RefusedResultNotice } from '../../components/result/RefusedResultNotice';
import { ResultEditor } from '../../components/result/ResultEditor';
import { useAttempt } from '../../hooks/useAttempt';
import { useCall } from '../../hooks/useCalls';
import { useUnsentWrites } from '../../hooks/useWrites';
import { getResultDraftKey } from '../../utils/activeCall';
import { getCallerFirstName } from '../../utils/listening';
import { buildListenerTarget } from '../../utils/resultTargets';

function ResultNotice({ attempt }) {
  if (attempt.outcome) return <RefusedResultNotice refusal={{ details: { attempt } }} />;
  if (attempt.endedAt) return null;
  return (
    <Notice tone="warning" icon="call" message={`Saving ends the call for ${getCallerFirstName(attempt)}.`} />
  );
}

/** Route parameters: `{ attemptId }`. The result of another user's call, which stays open when their next call starts. */
export function ListenerResultPage({ route }) {
  const { attemptId } = route.params;
  const writes = useUnsentWrites();
  const { data: attempt, error: attemptError } = useAttempt(attemptId);
  const { data: call, error: callError } = useCall({
    callId: attempt?.callId,
    contactId: attempt?.contactId ?? null,
  });

  if (!attempt || !call) {
    const error = call === null ? { code: 'not_found' } : (attemptError ?? callError);
    return (
      <Page title="How did it go?" leading="close">
        <QueryView query={{ error }} />
      </Page>
    );
  }
  return (
    <ResultEditor
      target={buildListenerTarget({ attempt, call, writes })}
      draftKey={getResultDraftKey(attemptId)}
      notice={<ResultNotice attempt={attempt} />}
      saveLabel={attempt.endedAt ? `Save for ${getCallerFirstName(attempt)}` : 'End call & save'}
    />
  );
}

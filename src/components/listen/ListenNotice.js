import { useListenController } from '../../contexts/ListenControllerContext';
import { useSessionById } from '../../hooks/useSessions';
import { useIsOnline } from '../../stores/connectionStore';
import { describeOutcome } from '../../utils/labels';
import { describeListenStatus, getCallerFirstName } from '../../utils/listening';
import { Notice } from '../common/Notice';

function EndedNotice({ listening: { attempt, isFollowing } }) {
  const { data: session } = useSessionById(attempt.sessionId);
  const resultText = attempt.outcome ? `Saved as ${describeOutcome(attempt)}.` : 'No result is saved yet.';
  const message = `${resultText} You can keep adding to the notes.`;
  if (session?.status === 'done')
    return <Notice tone="success" title="The session is over" message={message} />;
  if (!isFollowing) return <Notice message={message} />;
  return (
    <Notice
      icon="hourglass"
      title={`Waiting for ${getCallerFirstName(attempt)}'s next call`}
      message={message}
    />
  );
}

/** Says why the listener hears nothing, and what happens next. */
export function ListenNotice({ listening }) {
  const { retryJoin } = useListenController();
  const isOnline = useIsOnline();
  if (listening.status === 'call_ended') return <EndedNotice listening={listening} />;

  const description = describeListenStatus(listening, isOnline);
  if (!description) return null;
  const { canRetry, ...noticeProps } = description;
  return <Notice {...noticeProps} action={canRetry && { label: 'Try again', onPress: retryJoin }} />;
}

import { usePastSessions } from '../../hooks/usePastSessions';
import { describeError } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { QueryView } from '../common/QueryView';
import { SessionCard } from './SessionCard';

export function PastSessions() {
  const query = usePastSessions();
  return (
    <QueryView query={query}>
      {(sessions) => (
        <>
          {sessions.map((session) => (
            <SessionCard key={session.id} session={session} />
          ))}
          {sessions.length === 0 && (
            <AppText color="textSecondary">Finished sessions and their totals will be kept here.</AppText>
          )}
          {query.isFetchNextPageError && <FieldError message={describeError(query.error)} />}
          {query.hasNextPage && (
            <Button
              label="Show earlier sessions"
              variant="secondary"
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

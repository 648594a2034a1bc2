import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FieldError } from '../../components/common/FieldError';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SessionCard } from '../../components/sessions/SessionCard';
import { usePastSessions } from '../../hooks/usePastSessions';
import { describeError } from '../../utils/errorMessages';

export function PastSessionsPage({ navigation }) {
  const pastQuery = usePastSessions();
  return (
    <Page title="Past sessions" onRefresh={pastQuery.refetch}>
      <QueryView query={pastQuery}>
        {(sessions) => sessions.map((session) => <SessionCard key={session.id} session={session} />)}
      </QueryView>
      {pastQuery.data?.length === 0 && (
        <EmptyState
          icon="albums"
          title="No past sessions yet"
          message="Finished and cancelled sessions are kept here, with what each one raised."
          action={{ label: 'Back to the schedule', onPress: () => navigation.goBack() }}
        />
      )}
      {pastQuery.isFetchNextPageError && <FieldError message={describeError(pastQuery.error)} />}
      {pastQuery.hasNextPage && (
        <Button
          label="Show earlier sessions"
          variant="secondary"
          isLoading={pastQuery.isFetchingNextPage}
          onPress={pastQuery.fetchNextPage}
        />
      )}
    </Page>
  );
}

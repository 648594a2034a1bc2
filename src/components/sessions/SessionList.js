import { usePastSessions } from '../../hooks/usePastSessions';
import { describeError } from '../../utils/errorMessages';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FieldError } from '../common/FieldError';
import { QueryView } from '../common/QueryView';
import { SectionHeading } from '../common/SectionHeading';
import { SessionCard } from './SessionCard';

const renderCards = (sessions) =>
  sessions.map((session) => <SessionCard key={session.id} session={session} />);

/** `openSessions`, followed by the past ones, which load a page at a time. */
export function SessionList({ openSessions }) {
  const pastQuery = usePastSessions();
  const hasNoPastSessions = pastQuery.data?.length === 0;
  if (openSessions.length === 0 && hasNoPastSessions) {
    return (
      <EmptyState
        icon="calendar"
        title="No sessions yet"
        message="A session is a block of time with a list of people to call."
      />
    );
  }

  return (
    <>
      <SectionHeading title="Coming up" />
      {renderCards(openSessions)}
      {openSessions.length === 0 && <AppText color="textSecondary">Nothing is scheduled.</AppText>}
      {!hasNoPastSessions && <SectionHeading title="Past" />}
      <QueryView query={pastQuery}>{renderCards}</QueryView>
      {pastQuery.isFetchNextPageError && <FieldError message={describeError(pastQuery.error)} />}
      {pastQuery.hasNextPage && (
        <Button
          label="Show earlier sessions"
          variant="secondary"
          isLoading={pastQuery.isFetchingNextPage}
          onPress={pastQuery.fetchNextPage}
        />
      )}
    </>
  );
}

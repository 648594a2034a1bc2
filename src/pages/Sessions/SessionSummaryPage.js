import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { RemainingCallsCard } from '../../components/sessions/RemainingCallsCard';
import { SessionPledges } from '../../components/sessions/SessionPledges';
import { SessionSummaryActions } from '../../components/sessions/SessionSummaryActions';
import { SessionTotals } from '../../components/sessions/SessionTotals';
import { useCampaign } from '../../contexts/CampaignContext';
import { useSessionCalls } from '../../hooks/useCalls';
import { useSessionById } from '../../hooks/useSessions';
import { useUnsentWrites } from '../../hooks/useWrites';
import { formatDayAndTime } from '../../utils/dates';
import { isSessionOpen } from '../../utils/sessions';
import { summarizeSession } from '../../utils/sessionSummary';

/** Route parameters: `{ sessionId }`, of an open or a past session. */
export function SessionSummaryPage({ navigation, route }) {
  const { sessionId } = route.params;
  const { timeZone } = useCampaign();
  const writes = useUnsentWrites();
  const sessionQuery = useSessionById(sessionId);
  const callsQuery = useSessionCalls(sessionId);

  const session = sessionQuery.data;
  const summary = session && callsQuery.data && summarizeSession(session, callsQuery.data, writes);
  const refresh = () => Promise.all([sessionQuery.refetch(), callsQuery.refetch()]);
  const isOpen = Boolean(session) && isSessionOpen(session);
  const hasActions = summary && (isOpen || (session.status === 'done' && summary.remaining.totalCount > 0));

  return (
    <Page
      title={session?.title ?? 'Session summary'}
      subtitle={session && formatDayAndTime(session.startAt, timeZone)}
      actions={
        <IconButton
          icon="list"
          label="See all calls"
          onPress={() => navigation.navigate('CallList', { sessionId })}
        />
      }
      onRefresh={refresh}
      footer={
        hasActions && (
          <SessionSummaryActions
            session={session}
            remainingCount={summary.remaining.totalCount}
            hasUnsentWrites={summary.hasUnsentWrites}
          />
        )
      }
    >
      <QueryView query={{ data: summary, error: sessionQuery.error ?? callsQuery.error }}>
        {({ totals, remaining, pledgedCalls }) => (
          <>
            <SessionTotals totals={totals} isOpen={isOpen} />
            {remaining.totalCount > 0 && (
              <RemainingCallsCard
                remaining={remaining}
                onResume={isOpen ? () => navigation.replace('Dialer', { sessionId }) : undefined}
              />
            )}
            <SessionPledges calls={pledgedCalls} />
          </>
        )}
      </QueryView>
    </Page>
  );
}

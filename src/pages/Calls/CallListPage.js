import { EmptyCallList } from '../../components/callList/EmptyCallList';
import { FilteredCallList } from '../../components/callList/FilteredCallList';
import { getSelectionHeader } from '../../components/callList/getSelectionHeader';
import { SelectionFooter } from '../../components/callList/SelectionFooter';
import { SessionFooter } from '../../components/callList/SessionFooter';
import { SessionMenu } from '../../components/callList/SessionMenu';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallFilter } from '../../hooks/useCallFilter';
import { useCallOrder } from '../../hooks/useCallOrder';
import { useSessionCalls } from '../../hooks/useCalls';
import { useCallSelection } from '../../hooks/useCallSelection';
import { useSessionById } from '../../hooks/useSessions';
import { describeSessionTime } from '../../utils/sessions';

const NO_CALLS = [];

/** The calls of a session. Route parameters: `{ sessionId }`. */
export function CallListPage({ navigation, route }) {
  const { sessionId } = route.params;
  const { timeZone } = useCampaign();
  const { data: session, error: sessionError } = useSessionById(sessionId);
  const callsQuery = useSessionCalls(sessionId);
  const { orderedCalls: calls, moveCallTo } = useCallOrder(callsQuery.data ?? NO_CALLS);
  const filter = useCallFilter(calls);
  const selection = useCallSelection(calls);
  const hasCalls = calls.length > 0;
  const title = session?.title ?? 'Calls';

  if (sessionError?.code === 'not_found') {
    return (
      <Page title={title}>
        <EmptyState
          icon="calendar-clear"
          tone="neutral"
          title="This session is gone"
          message="It was given to someone else. Any results are still on record."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Page>
    );
  }

  const frameProps = selection.isSelecting
    ? {
        ...getSelectionHeader(selection, filter.visibleCalls),
        footer: <SelectionFooter selection={selection} sessionId={sessionId} />,
      }
    : {
        title,
        subtitle: session && describeSessionTime(session, timeZone),
        actions: (
          <SessionMenu
            sessionId={sessionId}
            title={title}
            hasCalls={hasCalls}
            onSelectCalls={selection.startSelecting}
          />
        ),
        footer: hasCalls && (
          <SessionFooter sessionId={sessionId} sessionStatus={session?.status} calls={calls} />
        ),
      };

  return (
    <Page {...frameProps} isScrollable={!hasCalls} onRefresh={callsQuery.refetch}>
      <QueryView query={callsQuery}>
        {() =>
          hasCalls ? (
            <FilteredCallList
              filter={filter}
              selection={selection}
              onMove={moveCallTo}
              onRefresh={callsQuery.refetch}
            />
          ) : (
            <EmptyCallList sessionId={sessionId} isCancelled={session?.status === 'cancelled'} />
          )
        }
      </QueryView>
    </Page>
  );
}

import { NO_SESSION_ID } from '../../api/queryKeys';
import { FilteredCallList } from '../../components/callList/FilteredCallList';
import { getSelectionHeader } from '../../components/callList/getSelectionHeader';
import { SelectionFooter } from '../../components/callList/SelectionFooter';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { useCallFilter } from '../../hooks/useCallFilter';
import { useSessionCalls } from '../../hooks/useCalls';
import { useCallSelection } from '../../hooks/useCallSelection';
import { useSessionById } from '../../hooks/useSessions';

const NO_CALLS = [];

/** Adds unassigned calls to a session. Route parameters: `{ sessionId }`. */
export function AttachCallsPage({ navigation, route }) {
  const { sessionId } = route.params;
  const { data: session } = useSessionById(sessionId);
  const callsQuery = useSessionCalls(NO_SESSION_ID);
  const calls = callsQuery.data ?? NO_CALLS;
  const filter = useCallFilter(calls);
  const selection = useCallSelection(calls, { isAlwaysSelecting: true });
  // The user may have left while the request was on its way.
  const closePage = () => navigation.isFocused() && navigation.goBack();

  return (
    <Page
      {...getSelectionHeader(selection, filter.visibleCalls)}
      subtitle={session && `For ${session.title}`}
      onLeadingPress={closePage}
      isScrollable={calls.length === 0}
      footer={
        calls.length > 0 && (
          <SelectionFooter
            selection={selection}
            sessionId={null}
            targetSessionId={sessionId}
            onMoved={closePage}
          />
        )
      }
    >
      <QueryView query={callsQuery}>
        {() =>
          calls.length === 0 ? (
            <EmptyState
              icon="file-tray"
              title="No calls to add"
              message="Every call is already in a session."
              action={{
                label: 'Add a new call',
                icon: 'add',
                onPress: () => navigation.replace('AddCall', { sessionId }),
              }}
            />
          ) : (
            <FilteredCallList filter={filter} selection={selection} onRefresh={callsQuery.refetch} />
          )
        }
      </QueryView>
    </Page>
  );
}

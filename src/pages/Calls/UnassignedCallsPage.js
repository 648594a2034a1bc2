import { useMemo } from 'react';
import { NO_SESSION_ID } from '../../api/queryKeys';
import { FilteredCallList } from '../../components/callList/FilteredCallList';
import { getSelectionHeader } from '../../components/callList/getSelectionHeader';
import { SelectionFooter } from '../../components/callList/SelectionFooter';
import { UnassignedFooter } from '../../components/callList/UnassignedFooter';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallFilter } from '../../hooks/useCallFilter';
import { useSessionCalls } from '../../hooks/useCalls';
import { useCallSelection } from '../../hooks/useCallSelection';

function sortCallbacksFirst(calls) {
  const callbacks = calls
    .filter((call) => call.callbackAt)
    .sort((first, second) => new Date(first.callbackAt) - new Date(second.callbackAt));
  return [...callbacks, ...calls.filter((call) => !call.callbackAt)];
}

/** The calls that are in no session. No route parameters. */
export function UnassignedCallsPage({ navigation }) {
  const isPrincipal = useCampaign().role === 'principal';
  const callsQuery = useSessionCalls(NO_SESSION_ID);
  const calls = useMemo(() => sortCallbacksFirst(callsQuery.data ?? []), [callsQuery.data]);
  const filter = useCallFilter(calls);
  const selection = useCallSelection(calls);
  const hasCalls = calls.length > 0;
  const linkTo = (routeName) => () => navigation.navigate(routeName, {});

  const frameProps = selection.isSelecting
    ? {
        ...getSelectionHeader(selection, filter.visibleCalls),
        footer: <SelectionFooter selection={selection} sessionId={null} />,
      }
    : {
        title: isPrincipal ? 'Callbacks and extras' : 'Unassigned calls',
        leading: 'menu',
        actions: <IconButton icon="add" label="Add a call" size={26} onPress={linkTo('AddCall')} />,
        footer: hasCalls && (
          <UnassignedFooter calls={filter.visibleCalls} onSelectCalls={selection.startSelecting} />
        ),
      };

  return (
    <Page {...frameProps} isScrollable={!hasCalls} onRefresh={callsQuery.refetch}>
      <QueryView query={callsQuery}>
        {() =>
          hasCalls ? (
            <FilteredCallList filter={filter} selection={selection} onRefresh={callsQuery.refetch} />
          ) : (
            <EmptyState
              icon="file-tray"
              title="Nothing waiting"
              message="Callbacks, and calls that aren't in a session yet, show up here."
              action={{ label: 'Add a new call', icon: 'add', onPress: linkTo('AddCall') }}
              secondaryAction={
                !isPrincipal && { label: 'Import a CSV', icon: 'cloud-upload', onPress: linkTo('Import') }
              }
            />
          )
        }
      </QueryView>
    </Page>
  );
}

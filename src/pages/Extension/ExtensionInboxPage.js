import { INBOX_ID } from '../../api/queryKeys';
import { CallList } from '../../components/callList/CallList';
import { getSelectionHeader } from '../../components/callList/getSelectionHeader';
import { Button } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { EmptyInbox } from '../../components/extension/EmptyInbox';
import { InboxFooter } from '../../components/extension/InboxFooter';
import { PairedBrowsersLink } from '../../components/extension/PairedBrowsersLink';
import { useSessionCalls } from '../../hooks/useCalls';
import { useCallSelection } from '../../hooks/useCallSelection';

const NO_CALLS = [];

/** The calls from the browser extension that are in no session. No route parameters. */
export function ExtensionInboxPage() {
  const callsQuery = useSessionCalls(INBOX_ID);
  const calls = callsQuery.data ?? NO_CALLS;
  const selection = useCallSelection(calls);
  const hasCalls = calls.length > 0;

  const headerProps = selection.isSelecting
    ? getSelectionHeader(selection, calls)
    : {
        title: 'Extension inbox',
        leading: 'menu',
        actions: hasCalls && (
          <Button label="Select" variant="plain" isCompact onPress={selection.startSelecting} />
        ),
      };

  return (
    <Page
      {...headerProps}
      footer={hasCalls && <InboxFooter calls={calls} selection={selection} />}
      isScrollable={!hasCalls}
      onRefresh={callsQuery.refetch}
    >
      <QueryView query={callsQuery}>
        {() =>
          hasCalls ? (
            <>
              <PairedBrowsersLink />
              <CallList
                calls={calls}
                selectedIds={selection.selectedIds}
                onToggle={selection.toggleCall}
                onRefresh={callsQuery.refetch}
              />
            </>
          ) : (
            <EmptyInbox />
          )
        }
      </QueryView>
    </Page>
  );
}

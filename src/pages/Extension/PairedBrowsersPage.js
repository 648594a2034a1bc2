import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { PairedBrowserRow } from '../../components/extension/PairedBrowserRow';
import { useBrowserRevocation, usePairedBrowsers } from '../../hooks/usePairedBrowsers';

/** The browsers that can add to the campaign's inbox. No route parameters. */
export function PairedBrowsersPage({ navigation }) {
  const browsersQuery = usePairedBrowsers();
  const confirmRevocation = useBrowserRevocation();
  return (
    <Page
      title="Paired browsers"
      onRefresh={browsersQuery.refetch}
      footer={
        <Button label="Pair a browser" icon="link" onPress={() => navigation.navigate('PairBrowser')} />
      }
    >
      <QueryView query={browsersQuery}>
        {(browsers) =>
          browsers.length === 0 ? (
            <EmptyState
              icon="desktop"
              title="No browsers yet"
              message="Pair the browser where you use NGP to add calls from a donor's profile."
            />
          ) : (
            <>
              <ListGroup>
                {browsers.map((browser) => (
                  <PairedBrowserRow key={browser.id} browser={browser} onRevoke={confirmRevocation} />
                ))}
              </ListGroup>
              <Notice
                tone="neutral"
                icon="lock-closed"
                message="A paired browser can only add calls to the inbox. It's removed when the person who paired it leaves the staff."
              />
            </>
          )
        }
      </QueryView>
    </Page>
  );
}

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Page } from '../../components/common/Page';
import { SectionHeading } from '../../components/common/SectionHeading';
import { PairingCodeCard } from '../../components/extension/PairingCodeCard';
import { PairingSteps } from '../../components/extension/PairingSteps';
import { usePairingCode } from '../../hooks/usePairingCode';
import { describeError } from '../../utils/errorMessages';

const TITLE = 'Pair a browser';

/** Shows a pairing code until a browser redeems it. No route parameters. */
export function PairBrowserPage({ navigation }) {
  const { pairingCode, pairedBrowser, error, requestCode } = usePairingCode();

  if (pairedBrowser) {
    return (
      <Page title={TITLE} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={`${pairedBrowser.name} is paired`}
          message="Open a contact in NGP and click the Pledgeline icon to add a call."
        />
      </Page>
    );
  }
  if (error) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon="alert-circle"
          tone="warning"
          title="Couldn't get a code"
          message={describeError(error)}
          action={{ label: 'Retry', icon: 'refresh', onPress: requestCode }}
        />
      </Page>
    );
  }
  return (
    <Page title={TITLE}>
      <PairingCodeCard pairingCode={pairingCode} onRequestCode={requestCode} />
      <SectionHeading title="On your computer" />
      <PairingSteps />
    </Page>
  );
}

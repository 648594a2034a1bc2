import { useNavigation } from '@react-navigation/native';
import { usePairedBrowsers } from '../../hooks/usePairedBrowsers';
import { EmptyState } from '../common/EmptyState';

export function EmptyInbox() {
  const navigation = useNavigation();
  const hasBrowsers = usePairedBrowsers().data?.length > 0;
  const pairAction = {
    label: 'Pair a browser',
    icon: 'link',
    onPress: () => navigation.navigate('PairBrowser'),
  };

  if (!hasBrowsers) {
    return (
      <EmptyState
        icon="extension-puzzle"
        title="Add calls straight from NGP"
        message="With the browser extension, a donor goes from their NGP profile to this inbox in two clicks."
        action={pairAction}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="The inbox is clear"
      message="Open a contact in NGP and click the Pledgeline icon. The call shows up here right away."
      action={pairAction}
      secondaryAction={{ label: 'Paired browsers', onPress: () => navigation.navigate('PairedBrowsers') }}
    />
  );
}

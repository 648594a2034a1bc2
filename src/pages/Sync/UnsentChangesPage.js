import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { UnsentWriteCard } from '../../components/sync/UnsentWriteCard';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useUnsentWrites } from '../../hooks/useWrites';
import { useIsOnline } from '../../stores/connectionStore';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { SPACING } from '../../styles/theme';

/** Lists the writes in the device's queue, refused ones first. */
export function UnsentChangesPage() {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { writeQueue } = useWorkspace();
  const writes = useUnsentWrites();
  const refusedWrites = writes.filter((write) => write.refusal);
  const pendingWrites = writes.filter((write) => !write.refusal);
  const canSend = isOnline && pendingWrites.length > 0;

  const offlineNotice = (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title="No connection"
      message="Keep working. Results and edits are saved on this phone and sent as soon as you're back online."
    />
  );
  const emptyState = (
    <EmptyState
      icon="cloud-done"
      tone="success"
      title="Everything is sent"
      message="Your team has every result and edit you made."
    />
  );

  return (
    <Page
      title="Unsent changes"
      isScrollable={false}
      footer={canSend && <Button label="Send now" icon="cloud-upload" onPress={writeQueue.uploadWrites} />}
    >
      <FlatList
        data={[...refusedWrites, ...pendingWrites]}
        renderItem={({ item }) => <UnsentWriteCard write={item} />}
        ListHeaderComponent={isOnline ? null : offlineNotice}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[styles.pageContent, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </Page>
  );
}

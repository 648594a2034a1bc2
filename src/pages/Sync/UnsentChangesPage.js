import { useMutation } from '@tanstack/react-query';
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
import { findBlockedWrites } from '../../stores/createWriteQueue';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { SPACING } from '../../styles/theme';

const OFFLINE_NOTICE = {
  icon: 'cloud-offline',
  title: 'No connection',
  message: "Keep working. Results and edits are saved on this phone and sent as soon as you're back online.",
};
const DELAY_NOTICE = {
  icon: 'hourglass',
  title: 'Sending is delayed',
  message: 'Your work is saved on this phone, and Pledgeline keeps trying.',
};

/** Lists the writes in the device's queue, refused ones first. */
export function UnsentChangesPage() {
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { writeQueue } = useWorkspace();
  const writes = useUnsentWrites();
  const refusedWrites = writes.filter((write) => write.refusal);
  const pendingWrites = writes.filter((write) => !write.refusal);
  const blockedWrites = findBlockedWrites(writes, (write) => write.refusal);
  const canSend = isOnline && pendingWrites.some((write) => !blockedWrites.has(write));
  const isDelayed = pendingWrites.some((write) => write.isPostponed);
  const notice = isOnline ? isDelayed && DELAY_NOTICE : OFFLINE_NOTICE;
  const upload = useMutation({ mutationFn: writeQueue.uploadWrites });

  const emptyState = (
    <EmptyState
      icon="cloud-done"
      tone="success"
      title="Everything is sent"
      message="Your team has all your results and edits."
    />
  );

  return (
    <Page
      title="Unsent changes"
      isScrollable={false}
      footer={
        canSend && (
          <Button label="Send now" icon="cloud-upload" isLoading={upload.isPending} onPress={upload.mutate} />
        )
      }
    >
      <FlatList
        data={[...refusedWrites, ...pendingWrites]}
        renderItem={({ item }) => <UnsentWriteCard write={item} isBlocked={blockedWrites.has(item)} />}
        ListHeaderComponent={notice ? <Notice tone="warning" {...notice} /> : null}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[styles.pageContent, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </Page>
  );
}

import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { ThreadRow } from '../../components/texts/ThreadRow';
import { useCampaign } from '../../contexts/CampaignContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { fetchNextPage, useRefreshTexts, useTextingStatus, useThreads } from '../../hooks/useTexts';
import { useTextStyles } from '../../styles/textStyles';
import { SPACING } from '../../styles/theme';

export function TextsPage({ navigation }) {
  const styles = useTextStyles();
  const insets = useSafeAreaInsets();
  const { role } = useCampaign();
  const threadsQuery = useThreads();
  const { unavailableMessage } = useTextingStatus();
  const refreshControl = useRefreshControl(useRefreshTexts());

  const templatesButton = role !== 'principal' && (
    <IconButton
      icon="documents-outline"
      label="Templates"
      onPress={() => navigation.navigate('TextTemplates')}
    />
  );
  const notice = unavailableMessage && (
    <View style={styles.inboxNotice}>
      <Notice tone="warning" message={unavailableMessage} />
    </View>
  );
  const emptyState = (
    <EmptyState
      icon="chatbubbles"
      title="No texts yet"
      message="Open a donor's call and tap Text. Their replies land here."
      action={{ label: 'Find a donor', icon: 'search', onPress: () => navigation.navigate('ContactSearch') }}
    />
  );

  return (
    <Page title="Texts" leading="menu" actions={templatesButton} isScrollable={false}>
      <QueryView query={threadsQuery}>
        {(threads) => (
          <FlatList
            data={threads}
            renderItem={({ item, index }) => (
              <ThreadRow thread={item} isFirst={index === 0} isLast={index === threads.length - 1} />
            )}
            ListHeaderComponent={notice}
            ListEmptyComponent={emptyState}
            refreshControl={refreshControl}
            onEndReached={() => fetchNextPage(threadsQuery)}
            contentContainerStyle={[styles.inbox, { paddingBottom: insets.bottom + SPACING.lg }]}
          />
        )}
      </QueryView>
    </Page>
  );
}

import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { Composer } from '../../components/texts/Composer';
import { ThreadHeaderActions } from '../../components/texts/ThreadHeaderActions';
import { Timeline } from '../../components/texts/Timeline';
import { useCampaign } from '../../contexts/CampaignContext';
import {
  fetchNextPage,
  useReadMarker,
  useTextingBlockedReason,
  useThread,
  useThreadTexts,
} from '../../hooks/useTexts';
import { useThreadActions } from '../../hooks/useThreadActions';
import { formatPhone } from '../../utils/phones';
import { describeOptOut, getThreadName } from '../../utils/texts';

function OptOutNotice({ thread, onLift }) {
  const { role } = useCampaign();
  const canLift = role !== 'principal' && !thread.optOutSources.includes('stop');
  return (
    <Notice
      tone="danger"
      icon="ban"
      title="Do not call or text"
      message={describeOptOut(thread)}
      action={canLift ? { label: 'Allow calls and texts', onPress: onLift } : undefined}
    />
  );
}

/** Route parameters: `threadId`. */
export function ThreadPage({ route: { params } }) {
  const { country } = useCampaign();
  const { data: thread, error } = useThread(params.threadId);
  const textsQuery = useThreadTexts(params.threadId);
  const actions = useThreadActions(thread);
  const blockedReason = useTextingBlockedReason();
  useReadMarker(thread, textsQuery.data);

  if (!thread) {
    return (
      <Page title="Texts">
        <QueryView query={{ error }} />
      </Page>
    );
  }

  const isOptedOut = thread.optOutSources.length > 0;
  return (
    <Page
      title={getThreadName(thread, country)}
      subtitle={thread.contact ? formatPhone(thread, country) : 'Not one of your contacts'}
      actions={<ThreadHeaderActions thread={thread} onOptOut={() => actions.setOptOut(true)} />}
      isScrollable={false}
      footer={
        isOptedOut ? (
          <OptOutNotice thread={thread} onLift={() => actions.setOptOut(false)} />
        ) : (
          <Composer thread={thread} actions={actions} blockedReason={blockedReason} />
        )
      }
    >
      <QueryView query={textsQuery}>
        {(texts) => (
          <Timeline
            thread={thread}
            texts={texts}
            onRetry={isOptedOut || blockedReason ? undefined : actions.retryText}
            onEndReached={() => fetchNextPage(textsQuery)}
          />
        )}
      </QueryView>
    </Page>
  );
}

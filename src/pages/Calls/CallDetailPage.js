import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshQueries } from '../../api/queryCache';
import { queryKeys } from '../../api/queryKeys';
import { CallDetails } from '../../components/callDetail/CallDetails';
import { CallFooter } from '../../components/callDetail/CallFooter';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCallActions } from '../../hooks/useCallActions';
import { useCall, useSessionCalls } from '../../hooks/useCalls';
import { CALL_STATUS_DISPLAY } from '../../utils/labels';
import { formatCount } from '../../utils/numbers';
import { getPreferredPhone } from '../../utils/phones';

function getTitle(callId, sessionCalls = []) {
  const index = sessionCalls.findIndex(({ id }) => id === callId);
  return index === -1
    ? 'Call details'
    : `Call ${formatCount(index + 1)} of ${formatCount(sessionCalls.length)}`;
}

function findPhoneToDial(contact, selectedE164) {
  const selectedPhone = contact.phones.find(
    ({ e164, isWrongNumber }) => e164 === selectedE164 && !isWrongNumber,
  );
  return selectedPhone ?? getPreferredPhone(contact);
}

/** Shows and edits one call and its contact. Route parameters: `{ callId, contactId }`. */
export function CallDetailPage({ navigation, route }) {
  const { callId, contactId } = route.params;
  const { id: campaignId } = useCampaign();
  const queryClient = useQueryClient();
  const callQuery = useCall({ callId, contactId });
  const call = callQuery.data;
  const { data: sessionCalls } = useSessionCalls(call?.sessionId ?? null);
  const { skipCall } = useCallActions();
  const [selectedE164, setSelectedE164] = useState(null);
  const phone = call && findPhoneToDial(call.contact, selectedE164);

  function refreshCall() {
    const historyKey = queryKeys.contactAttempts(campaignId, contactId);
    return Promise.all([callQuery.refetch(), refreshQueries(queryClient, { queryKey: historyKey })]);
  }

  return (
    <Page
      title={getTitle(callId, sessionCalls)}
      subtitle={
        call && !['pending', 'skipped'].includes(call.status) ? CALL_STATUS_DISPLAY[call.status].label : null
      }
      actions={
        call?.status === 'pending' && (
          <IconButton
            icon="play-skip-forward-outline"
            label="Skip this call"
            onPress={() => skipCall(call)}
          />
        )
      }
      footer={call && <CallFooter call={call} phone={phone} />}
      onRefresh={refreshCall}
    >
      <QueryView query={callQuery}>
        {() =>
          call ? (
            <CallDetails key={call.id} call={call} phone={phone} onSelectPhone={setSelectedE164} />
          ) : (
            <EmptyState
              icon="trash-bin"
              tone="neutral"
              title="This call is gone"
              message="It was deleted or given to someone else. Any results are still on record."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

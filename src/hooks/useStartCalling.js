import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { refreshCampaign, storeSession } from '../api/queryCache';
import { createSession } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { showErrorToast } from '../stores/feedbackStore';
import { formatShortDate } from '../utils/dates';

/**
 * Returns `{ startCalling, isStarting }`. `startCalling(callIds)` puts the calls, and the principal's due
 * callbacks, in a session that starts now, and opens the Dialer over Home.
 */
export function useStartCalling() {
  const campaign = useCampaign();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  // Kept until a request succeeds, so that a retry after a lost response creates no second session.
  const sessionIdRef = useRef(null);

  const { mutate, isPending } = useMutation({
    mutationFn(callIds) {
      sessionIdRef.current ??= randomUUID();
      const title = `Call time, ${formatShortDate(new Date(), campaign.timeZone)}`;
      return createSession(campaign.id, { id: sessionIdRef.current, title, callIds });
    },
    onSuccess(session) {
      sessionIdRef.current = null;
      storeSession(queryClient, session);
      refreshCampaign(queryClient, campaign.id);
      navigation.reset({
        index: 1,
        routes: [{ name: 'Main' }, { name: 'Dialer', params: { sessionId: session.id } }],
      });
    },
    onError: showErrorToast,
  });
  return { startCalling: mutate, isStarting: isPending };
}

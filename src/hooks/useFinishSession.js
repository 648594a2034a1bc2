import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshCampaign, storeSession } from '../api/queryCache';
import { carrySessionForward } from '../api/services/sessionsApi';
import { useCampaign } from '../contexts/CampaignContext';
import { showToast } from '../stores/feedbackStore';
import { formatDayAndTime } from '../utils/dates';
import { describeError } from '../utils/errorMessages';
import { pluralize } from '../utils/numbers';
import { useEnqueueWrites } from './useWrites';

/** Returns the two ways to end `session`. Both return to Home; only `finishSession` works offline. */
export function useFinishSession(session, remainingCount) {
  const campaign = useCampaign();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const enqueueWrites = useEnqueueWrites();
  const openHome = () => navigation.popTo('Main', { screen: 'Home' });

  const carryMutation = useMutation({
    mutationFn: () => carrySessionForward(session.id),
    // `callCount` is from the time of the tap: a live event can empty the list before the response arrives.
    onSuccess(nextSession, callCount) {
      storeSession(queryClient, { ...session, status: 'done' });
      storeSession(queryClient, nextSession);
      openHome();
      const startText = formatDayAndTime(nextSession.startAt, campaign.timeZone);
      showToast({
        message: `Moved ${pluralize(callCount, 'call')} to ${nextSession.title} (${startText})`,
        action: {
          label: 'View',
          onPress: () => navigation.navigate('CallList', { sessionId: nextSession.id }),
        },
      });
    },
    onError: (error) => showToast({ tone: 'danger', message: describeError(error) }),
    onSettled() {
      refreshCampaign(queryClient, campaign.id);
    },
  });

  async function finishSession() {
    const write = { type: 'finishSession', subject: session.title, payload: { sessionId: session.id } };
    if (await enqueueWrites(write)) openHome();
  }

  return {
    finishSession,
    carryForward: () => carryMutation.mutate(remainingCount),
    isCarrying: carryMutation.isPending,
  };
}

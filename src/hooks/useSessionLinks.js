import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCallState } from '../contexts/CallControllerContext';
import { useCampaign } from '../contexts/CampaignContext';
import { useListening } from '../contexts/ListenControllerContext';
import { showToast } from '../stores/feedbackStore';
import { clearSessionLink, openSessionLink, openSessionUrl, useReminderStore } from '../stores/reminderStore';
import { isLive } from '../utils/activeCall';
import { useCampaigns, useCampaignSelection } from './useCampaigns';

// A link is handled in three steps, because it can arrive before sign-in or for another campaign.

const useSessionLink = () => useReminderStore((state) => state.sessionLink);

/** Step 1, at the root: stores the session of a tapped notification or a pledgeline:// URL. */
export function useSessionLinkListener({ pushService, links }) {
  useEffect(() => pushService.onOpen(({ data }) => openSessionLink(data)), [pushService]);
  useEffect(() => links.subscribe(openSessionUrl), [links]);
}

/** Step 2, once signed in: selects the link's campaign while `isEnabled`. */
export function useLinkedCampaign(isEnabled) {
  const sessionLink = useSessionLink();
  const { data: cachedCampaigns, refetch } = useCampaigns();
  const [, selectCampaign] = useCampaignSelection();
  const isLoaded = Boolean(cachedCampaigns);

  const selectLinkedCampaign = useEffectEvent(async ({ campaignId }) => {
    const isMember = (campaigns) => campaigns.some(({ id }) => id === campaignId);
    // The cached list lacks a campaign that the user has just joined.
    if (isMember(cachedCampaigns) || isMember((await refetch()).data)) return selectCampaign(campaignId);
    clearSessionLink();
    showToast({ tone: 'danger', message: "That session isn't in any of your campaigns." });
  });

  useEffect(() => {
    if (isEnabled && sessionLink && isLoaded) selectLinkedCampaign(sessionLink);
  }, [isEnabled, sessionLink, isLoaded]);
}

/** Step 3, in a campaign's first screen: opens the session's call list, or repeats step 2 for another campaign. */
export function useLinkedSession() {
  const sessionLink = useSessionLink();
  const navigation = useNavigation();
  const campaign = useCampaign();
  const isListening = useListening() !== null;
  const isOnCall = useCallState((state) => isLive(state.activeCall)) || isListening;
  const isInCampaign = sessionLink?.campaignId === campaign.id;
  // Switching campaigns would hang up the call.
  useLinkedCampaign(!isInCampaign && !isOnCall);

  useEffect(() => {
    if (isInCampaign) {
      clearSessionLink();
      const { sessionId, threadId } = sessionLink;
      navigation.dispatch(
        threadId ? StackActions.push('Thread', { threadId }) : StackActions.push('CallList', { sessionId }),
      );
    } else if (sessionLink && isOnCall) {
      clearSessionLink();
      showToast({ message: 'That session is in another campaign. Switch to it after this call.' });
    }
  }, [sessionLink, isInCampaign, isOnCall, navigation]);
}

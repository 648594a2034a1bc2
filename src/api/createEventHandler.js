import { showToast } from '../stores/feedbackStore';
import { describeSavedDrop } from '../utils/voicemails';
import limits from './generated/limits.json';
import { refreshCampaign, refreshQueries, refreshSummaries, replaceCalls } from './queryCache';
import { queryKeys } from './queryKeys';
import { createSyncRefresher } from './refreshSync';
import { fetchCalls } from './services/callsApi';

/** Returns a function that updates the query cache from the live events of a campaign. */
export function createEventHandler({ queryClient, writeQueue, campaignId, showReminder }) {
  const changedContactIds = new Set();
  const requestSyncRefresh = createSyncRefresher(queryClient, campaignId);
  let isFetching = false;

  /** Fetches only the calls of the changed contacts, so that a long list is not downloaded again. */
  async function fetchChangedCalls() {
    const contactIds = [...changedContactIds].slice(0, limits.maxContactIdCount);
    for (const contactId of contactIds) changedContactIds.delete(contactId);

    const { acceptedCount } = writeQueue.store.getState();
    const calls = await fetchCalls(campaignId, { contactIds });
    if (writeQueue.store.getState().acceptedCount === acceptedCount) {
      replaceCalls(queryClient, campaignId, (call) => contactIds.includes(call.contactId), calls);
    } else {
      // A write was accepted meanwhile, and the response may predate it.
      for (const contactId of contactIds) changedContactIds.add(contactId);
    }
  }

  async function refreshContacts(contactIds) {
    for (const contactId of contactIds) changedContactIds.add(contactId);
    if (isFetching) return;
    isFetching = true;
    try {
      while (changedContactIds.size > 0) await fetchChangedCalls();
      refreshSummaries(queryClient, campaignId);
    } catch {
      refreshCampaign(queryClient, campaignId);
    } finally {
      isFetching = false;
    }
  }

  return function handleEvent(event) {
    switch (event.type) {
      case 'subscribed':
      case 'campaign.changed':
        refreshQueries(queryClient, { queryKey: queryKeys.line() });
        refreshQueries(queryClient, { queryKey: queryKeys.campaigns() });
        return refreshCampaign(queryClient, campaignId);
      case 'calls.changed':
        return event.contactIds
          ? refreshContacts(event.contactIds)
          : refreshCampaign(queryClient, campaignId);
      case 'sync.changed':
        return requestSyncRefresh();
      case 'reminder.due':
        return showReminder(event.notification);
      case 'texts.changed':
        return refreshQueries(queryClient, { queryKey: queryKeys.texts(campaignId) });
      case 'sessions.changed':
        return refreshSummaries(queryClient, campaignId);
      case 'voicemails.changed':
        return refreshQueries(queryClient, { queryKey: queryKeys.voicemails(campaignId) });
      case 'voicemail.saved':
        return showToast(describeSavedDrop(event));
      case 'line.changed':
        return refreshQueries(queryClient, { queryKey: queryKeys.line() });
      case 'attempt.started':
        return refreshQueries(queryClient, { queryKey: queryKeys.home(campaignId) });
      case 'attempt.changed':
        refreshQueries(queryClient, { queryKey: queryKeys.home(campaignId) });
        return refreshQueries(queryClient, { queryKey: queryKeys.attempt(campaignId, event.attemptId) });
    }
  };
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createEventHandler } from '../api/createEventHandler';
import { connectLiveSocket } from '../api/liveSocket';
import { removeCampaign } from '../api/queryCache';
import { useAdapters } from '../contexts/AdaptersContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { subscribeToReconnect } from '../stores/connectionStore';
import { handleTokenRejected, useCredentialsStore } from '../stores/credentialsStore';
import { useShowReminder } from './useReminders';

/** Keeps the cached data of a campaign current through the server's WebSocket. */
export function useLiveUpdates(campaignId) {
  const { transport } = useAdapters();
  const { queryClient, writeQueue, queryPersistence, liveChannel } = useWorkspace();
  const showReminder = useShowReminder();

  useEffect(() => {
    const updateCache = createEventHandler({ queryClient, writeQueue, campaignId, showReminder });
    const socket = connectLiveSocket({
      transport,
      campaignId,
      token: useCredentialsStore.getState().token,
      onEvent(event) {
        updateCache(event);
        liveChannel.emitEvent(event);
      },
      onTokenRejected: handleTokenRejected,
      onAccessLost: () => removeCampaign(queryClient, campaignId),
    });
    liveChannel.setSocket(socket);
    const unsubscribe = subscribeToReconnect(socket.reconnect);
    // In the background, timers stop and the system may close the socket or kill the app.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return queryPersistence.flush();
      socket.reconnect();
      writeQueue.uploadWrites();
    });
    return () => {
      unsubscribe();
      subscription.remove();
      socket.disconnect();
    };
  }, [transport, campaignId, queryClient, writeQueue, queryPersistence, liveChannel, showReminder]);
}

import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../contexts/AdaptersContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { showToast } from '../stores/feedbackStore';
import { openSessionLink, useReminderStore } from '../stores/reminderStore';

const MAX_SHOWN_REMINDER_COUNT = 20;

function showReminderToast({ title, body, data }) {
  showToast({
    message: `${title}: ${body}`,
    action: { label: 'Open', onPress: () => openSessionLink(data) },
  });
}

/** Returns a function that shows a reminder's notification once, whether the socket or a push delivers it. */
export function useShowReminder() {
  const { pushService } = useAdapters();
  const { draftStore } = useWorkspace();

  return useCallback(
    (notification) => {
      // In the background the system shows the push, even if the socket is still open.
      if (AppState.currentState === 'background') return;
      const { reminderId } = notification.data;
      const { shownReminderIds = [] } = draftStore.getState();
      if (!reminderId || shownReminderIds.includes(reminderId)) return;
      draftStore.setState({
        shownReminderIds: [reminderId, ...shownReminderIds].slice(0, MAX_SHOWN_REMINDER_COUNT),
      });

      if (useReminderStore.getState().permission !== 'granted') return showReminderToast(notification);
      pushService
        .showNotification({ ...notification, id: reminderId })
        .catch(() => showReminderToast(notification));
    },
    [pushService, draftStore],
  );
}

/** Shows the pushes that arrive while the app is in the foreground. */
export function useForegroundPushes() {
  const { pushService } = useAdapters();
  const showReminder = useShowReminder();
  useEffect(() => pushService.onReceive(showReminder), [pushService, showReminder]);
}

import { create } from 'zustand';

const SESSION_URL_PATTERN = /\/campaigns\/([\da-f-]{36})\/sessions\/([\da-f-]{36})/;

/**
 * `permission` is the result of `pushService.getPermission()`, or null before the first check.
 * `sessionLink` is the `{ campaignId, sessionId }` to open once the user is signed in to that campaign. The push
 * for a text has a `threadId` instead of the `sessionId`.
 */
export const useReminderStore = create(() => ({ permission: null, sessionLink: null }));

export function setNotificationPermission(permission) {
  useReminderStore.setState({ permission });
}

export function openSessionLink({ campaignId, sessionId, threadId }) {
  if (campaignId && (sessionId || threadId))
    useReminderStore.setState({ sessionLink: { campaignId, sessionId, threadId } });
}

/** Opens `pledgeline://campaigns/<id>/sessions/<id>`. Ignores any other URL. */
export function openSessionUrl(url) {
  const [, campaignId, sessionId] = url.match(SESSION_URL_PATTERN) ?? [];
  openSessionLink({ campaignId, sessionId });
}

export function clearSessionLink() {
  useReminderStore.setState({ sessionLink: null });
}

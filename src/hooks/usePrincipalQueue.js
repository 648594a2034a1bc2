import { NO_SESSION_ID } from '../api/queryKeys';
import { useCampaign } from '../contexts/CampaignContext';
import { isCallable, isDue } from '../utils/calls';
import { countSessionCalls, sumAskCents } from '../utils/sessions';
import { useSessionCalls } from './useCalls';
import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** Returns the user's next session among `openSessions`. `nextSessionId` is stale after an offline finish. */
export function findNextSession(openSessions, nextSessionId, userId) {
  const ownSessions = openSessions.filter((session) => session.principalId === userId);
  return ownSessions.find((session) => session.id === nextSessionId) ?? ownSessions[0] ?? null;
}

/**
 * Returns what the user calls next, with `nextSession` (or null) counted from its cached calls and due callbacks:
 * `{ session, calls, callbackCount, isLoading }`. Without a session, `calls` are the unassigned ones.
 */
export function usePrincipalQueue(nextSession) {
  const { role } = useCampaign();
  const user = useCurrentUser();
  const now = useNow();
  const { data: sessionCalls } = useSessionCalls(nextSession?.id ?? null);
  // For an owner, this list can hold every donor, so it is loaded only if there is no session to show.
  const needsUnassignedCalls = role === 'principal' || !nextSession;
  const unassignedQuery = useSessionCalls(needsUnassignedCalls ? NO_SESSION_ID : null);

  const unassignedCalls = (unassignedQuery.data ?? []).filter(
    (call) => isCallable(call) && isDue(call, now) && (call.principalId ?? user.id) === user.id,
  );
  // While a callback joins the session, the two lists are refetched separately and can both contain it.
  const callbacks = unassignedCalls.filter(
    (call) => call.callbackAt && !sessionCalls?.some(({ id }) => id === call.id),
  );
  if (!nextSession) {
    return {
      session: null,
      calls: [...callbacks, ...unassignedCalls.filter((call) => !call.callbackAt)],
      callbackCount: callbacks.length,
      isLoading: !unassignedQuery.data && !unassignedQuery.error,
    };
  }

  // When a session starts, the server inserts the due callbacks after its first call.
  const pendingCalls = (sessionCalls ?? []).filter(isCallable);
  const counts = sessionCalls ? countSessionCalls(sessionCalls) : nextSession;
  return {
    session: {
      ...nextSession,
      ...counts,
      pendingCount: counts.pendingCount + callbacks.length,
      pendingAskCents: counts.pendingAskCents + sumAskCents(callbacks),
    },
    calls: [...pendingCalls.slice(0, 1), ...callbacks, ...pendingCalls.slice(1)],
    callbackCount: callbacks.length,
    isLoading: false,
  };
}

/**
 * Events carry ids only; a client refetches what changed. `principalIds`, if present, limits the event
 * to staff and those principals.
 *
 * - `{ type: 'calls.changed', campaignId, principalIds?, contactIds? }`: the calls of `contactIds`, or any call
 * - `{ type: 'sessions.changed', campaignId, principalIds }`
 * - `{ type: 'attempt.changed', campaignId, principalIds, attemptId }`: the state of a live call
 * - `{ type: 'campaign.changed', campaignId }`
 * - `{ type: 'access.changed', userId }`: not forwarded; the user's sockets are authorized again
 */

/** Publishes a change to `contact`, as returned by `lockContact`, or to one of its calls. */
export function publishContactChange({ liveEvents }, contact) {
  liveEvents.publish({
    type: 'calls.changed',
    campaignId: contact.campaignId,
    principalIds: contact.principalIds,
    contactIds: [contact.id],
  });
}

/** Publishes a change to many calls of `principalIds`. */
export function publishListChange({ liveEvents }, campaignId, principalIds) {
  liveEvents.publish({ type: 'calls.changed', campaignId, principalIds: [...new Set(principalIds)] });
}

export function publishSessionChange({ liveEvents }, { campaignId, principalId }) {
  liveEvents.publish({ type: 'sessions.changed', campaignId, principalIds: [principalId] });
}

export function publishAttemptChange({ liveEvents }, attempt) {
  liveEvents.publish({
    type: 'attempt.changed',
    campaignId: attempt.campaignId,
    principalIds: [attempt.principalId, attempt.callerId],
    attemptId: attempt.id,
  });
}

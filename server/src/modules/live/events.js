/**
 * Events carry ids only; a client refetches what changed. `principalIds`, if present, limits the event
 * to staff and those principals.
 *
 * - `{ type: 'calls.changed', campaignId, principalIds?, contactIds? }`: the calls of `contactIds`, or any call
 * - `{ type: 'sessions.changed', campaignId, principalIds }`
 * - `{ type: 'attempt.changed', campaignId, principalIds, attemptId }`: the state of a live call
 * - `{ type: 'attempt.started', campaignId, principalIds, attemptId, callId, sessionId, callerId }`
 * - `{ type: 'notes.changed', campaignId, principalIds, attemptId, notesVersion, typingUserId? }`: each
 *   process loads the text and forwards that
 * - `{ type: 'line.changed', recipientId }`: for the sockets of that user
 * - `{ type: 'voicemails.changed', campaignId }`
 * - `{ type: 'voicemail.saved', recipientId, attemptId, contactName, outcome, reason }`: for a caller who detached
 * - `{ type: 'texts.changed', campaignId, principalIds?, threadId? }`: a thread, or else the templates
 * - `{ type: 'sync.changed', campaignId, principalIds: [] }`: an integration or a sync job
 * - `{ type: 'campaign.changed', campaignId }`
 * - `{ type: 'reminder.due', recipientId, notification }`: goes to that user's sockets, in any campaign, and
 *   carries the notification's text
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

/** Publishes a change to many calls of `principalIds` or, if it is omitted, of any principal. */
export function publishListChange({ liveEvents }, campaignId, principalIds) {
  liveEvents.publish({
    type: 'calls.changed',
    campaignId,
    principalIds: principalIds && [...new Set(principalIds)],
  });
}

export function publishSessionChange({ liveEvents }, { campaignId, principalId }) {
  liveEvents.publish({ type: 'sessions.changed', campaignId, principalIds: [principalId] });
}

export function publishAttemptStart(
  { liveEvents },
  { id, campaignId, principalId, callId, sessionId, callerId },
) {
  liveEvents.publish({
    type: 'attempt.started',
    campaignId,
    principalIds: [principalId, callerId],
    attemptId: id,
    callId,
    sessionId,
    callerId,
  });
}

export function publishNotesChange({ liveEvents }, attempt, { typingUserId } = {}) {
  liveEvents.publish({
    type: 'notes.changed',
    campaignId: attempt.campaignId,
    principalIds: [attempt.principalId, attempt.callerId],
    attemptId: attempt.id,
    notesVersion: attempt.notesVersion,
    typingUserId,
  });
}

export function publishAttemptChange({ liveEvents }, attempt) {
  liveEvents.publish({
    type: 'attempt.changed',
    campaignId: attempt.campaignId,
    principalIds: [attempt.principalId, attempt.callerId],
    attemptId: attempt.id,
  });
}

export function publishSyncChange({ liveEvents }, campaignId) {
  liveEvents.publish({ type: 'sync.changed', campaignId, principalIds: [] });
}

export function publishCampaignChange({ liveEvents }, campaignId) {
  liveEvents.publish({ type: 'campaign.changed', campaignId });
}

export function publishAccessChange({ liveEvents }, userId) {
  liveEvents.publish({ type: 'access.changed', userId });
}

/** Returns true if the drop of `attempt` waits for the beep or is playing. */
export const isDropActive = (attempt) => ['requested', 'playing'].includes(attempt.voicemailDrop?.state);

/** Returns true if any part of a recording may have been played on `attempt`. */
export const hasPlaybackStarted = (attempt) => Boolean(attempt.voicemailDrop?.playbackStartedAt);

/** Returns the `attempts` column that appends `decision` to the log of `attempt`. */
export function getLogColumns(attempt, decision, { reason = null, now }) {
  return { voicemailLog: [...(attempt.voicemailDrop?.log ?? []), { at: now, decision, reason }] };
}

/** Returns the `attempts` columns that move the drop of `attempt` to `state` and log that. */
export function getDropColumns(attempt, state, { reason = null, now }) {
  return {
    voicemailState: state,
    voicemailReason: reason,
    ...getLogColumns(attempt, state, { reason, now }),
  };
}

/** Returns the columns that close an active drop when its call ends. */
export function getEndedDropColumns(attempt, now) {
  if (!isDropActive(attempt)) return {};
  const state = hasPlaybackStarted(attempt) ? 'interrupted' : 'cancelled';
  return getDropColumns(attempt, state, { reason: 'call_ended', now });
}

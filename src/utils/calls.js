/** Returns true if `call` can be offered as the next one to dial. */
export function isCallable(call) {
  return call.status === 'pending' && !call.contact.doNotCall && !call.hasUnsentResult;
}

/** Returns the status that a list shows: `do_not_call` for a pending call that must not be made. */
export function getListStatus(call) {
  return call.status === 'pending' && call.contact.doNotCall ? 'do_not_call' : call.status;
}

/** Returns false for a callback whose time has not come. */
export function isDue(call, now) {
  return !call.callbackAt || new Date(call.callbackAt) <= now;
}

/** Returns the number of results among the unsent `writes`, and the cents of the new pledges in them. */
export function summarizeUnsentResults(writes) {
  const results = writes.filter((write) => write.type === 'saveResult').map((write) => write.payload.result);
  const newPledges = results.filter(
    ({ outcome, pledgeId, revision = 1 }) => outcome === 'pledged' && !pledgeId && revision === 1,
  );
  return {
    resultCount: results.length,
    pledgedCents: newPledges.reduce((sum, { pledgeCents }) => sum + pledgeCents, 0),
  };
}

import { requireSuccess } from './factories.js';

export const getIds = (records) => records.map((record) => record.id);

export async function getCall(member, call) {
  return requireSuccess(await member.get(`/calls/${call.id}`));
}

export async function getHome(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/home`));
}

/** Returns the calls of `session` in list order, or the calls in no session if it is null. */
export async function listCalls(member, session) {
  const path = `/campaigns/${member.campaignId}/calls?limit=500&sessionId=${session?.id ?? 'none'}`;
  return requireSuccess(await member.get(path)).items;
}

export async function listAttempts(member, call) {
  return requireSuccess(await member.get(`/contacts/${call.contactId}/attempts`)).items;
}

/** Follows `nextCursor` from `path`, which has a query string, and returns the items of every page. */
export async function listAllPages(member, path) {
  const items = [];
  let cursor = '';
  do {
    const page = requireSuccess(await member.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function assignCalls(member, calls, session) {
  return member.post(`/campaigns/${member.campaignId}/call-assignments`, {
    callIds: getIds(calls),
    sessionId: session?.id ?? null,
  });
}

export function moveCall(member, call, afterCall) {
  return member.put(`/calls/${call.id}/position`, { afterCallId: afterCall?.id ?? null });
}

export async function getAttempt(member, { id }) {
  return requireSuccess(await member.get(`/attempts/${id}`));
}

/** Dials `call` and returns the attempt. */
export async function dialCall(member, call, fields = {}) {
  return requireSuccess(await member.post(`/calls/${call.id}/dial`, fields)).attempt;
}

/** Dials `call`, has the contact answer, and returns the attempt. */
export async function connectCall(server, member, call, fields) {
  const attempt = await dialCall(member, call, fields);
  await server.telephony.emitEvent({ attemptId: attempt.id, type: 'answered' });
  return attempt;
}

import { randomUUID } from 'node:crypto';
import { OPEN_CALL_STATUSES } from '../../constants.js';
import { createIssue } from './issues.js';

function createCall({ contact, call }) {
  return {
    id: randomUUID(),
    contactId: contact.id,
    askCents: call.askCents,
    priority: call.priority ?? 'normal',
    prepNotes: call.prepNotes ?? '',
  };
}

function hasChanges(storedCall, call) {
  return Object.entries(call).some(([field, value]) => value !== null && value !== storedCall[field]);
}

/**
 * Gives each of `drafts` one call in the target list, whose calls for stored contacts are `storedCalls`.
 * Returns `{ newCalls, changedCalls, callIds }`, and adds a warning to each row left without a call to make.
 */
export function planCalls(drafts, storedCalls, now) {
  const callsByContactId = new Map(storedCalls.map((call) => [call.contactId, call]));
  const plan = { newCalls: [], changedCalls: [], callIds: [] };

  for (const draft of drafts) {
    const storedCall = callsByContactId.get(draft.contact.id);
    if (!storedCall) {
      const call = createCall(draft);
      plan.newCalls.push(call);
      plan.callIds.push(call.id);
      continue;
    }
    if (OPEN_CALL_STATUSES.includes(storedCall.status) && hasChanges(storedCall, draft.call)) {
      plan.changedCalls.push({ id: storedCall.id, ...draft.call });
    }
    if (storedCall.status !== 'pending') draft.lastRow.warnings.push(createIssue('already_called'));
    else if (storedCall.callbackAt > now) draft.lastRow.warnings.push(createIssue('callback_scheduled'));
    else plan.callIds.push(storedCall.id);
  }
  return plan;
}

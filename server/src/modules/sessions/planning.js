import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { OPEN_CALL_STATUSES } from '../../constants.js';
import { queryRows, runTransaction } from '../../db/database.js';
import { sessions } from '../../db/schema/sessions.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { assignCalls, RECORD_FORMER_PRINCIPAL } from '../calls/assignment.js';
import { attachDueCallbacks } from '../calls/callbacks.js';
import { IS_DO_NOT_CALL } from '../contacts/queries.js';
import { publishListChange, publishSessionChange } from '../live/events.js';
import { queueCalendarEntry, syncReminders } from '../reminders/scheduling.js';
import { getSession } from './queries.js';
import { checkStartAt, createCancelledError, resolvePrincipalId } from './validation.js';

/** `principalIds` are further principals whose calls changed. */
export function publishChanges(context, session, principalIds = []) {
  publishSessionChange(context, session);
  publishListChange(context, session.campaignId, [session.principalId, ...principalIds]);
}

/** Inserts a session with its reminders and calendar entry. Returns its row, or undefined if the id exists. */
export async function insertSession(transaction, values, now) {
  const [session] = await transaction.insert(sessions).values(values).onConflictDoNothing().returning();
  if (session?.status === 'scheduled') {
    await syncReminders(transaction, session, now);
    await queueCalendarEntry(transaction, session);
  }
  return session;
}

/** Adds a pending copy of each call of `sourceId` to `session`: one per contact, without do-not-call contacts. */
async function copyCalls(transaction, sourceId, session) {
  // Without `materialized`, `nextval` can be evaluated before the rows are sorted.
  await queryRows(
    transaction,
    `with originals as materialized (
       select * from (
         select distinct on (contact_id) call.* from calls call join contacts contact on contact.id = contact_id
         where session_id = $1 and call.deleted_at is null and not ${IS_DO_NOT_CALL}
         order by contact_id, position
       ) first_calls order by position
     )
     insert into calls (campaign_id, session_id, principal_id, contact_id, ask_cents, priority, prep_notes, source)
     select campaign_id, $2, $3, contact_id, ask_cents, priority, prep_notes, source from originals`,
    [sourceId, session.id, session.principalId],
  );
}

/** If `copiedSessionId` is given, copies of that session's calls precede `callIds`. */
export async function createSession(context, input, copiedSessionId) {
  const { id = randomUUID(), title, durationMin, reminderOffsetsMin, callIds } = input;
  const now = context.adapters.clock.now();
  const startAt = input.startAt ? new Date(input.startAt) : now;
  checkStartAt(startAt, now);
  const values = {
    id,
    title,
    startAt,
    durationMin,
    reminderOffsetsMin,
    campaignId: context.campaign.id,
    status: input.startAt ? 'scheduled' : 'active',
  };
  const change = await runTransaction(context.database, async (transaction) => {
    const principalId = await resolvePrincipalId(transaction, context, input.principalId);
    const session = await insertSession(transaction, { ...values, principalId }, now);
    if (!session) return null;
    if (copiedSessionId) await copyCalls(transaction, copiedSessionId, session);
    const principalIds = await assignCalls(transaction, context, callIds, session);
    if (session.status === 'active') await attachDueCallbacks(transaction, session, now);
    return { session, principalIds };
  });
  if (change) publishChanges(context, change.session, change.principalIds);
  return getSession(context, id);
}

export async function duplicateSession(context, sessionId, { isListCopied, ...input }) {
  const { title, principalId, durationMin, reminderOffsetsMin } = await getSession(context, sessionId);
  const defaults = { title, principalId, durationMin, reminderOffsetsMin, callIds: [] };
  return createSession(context, { ...defaults, ...input }, isListCopied ? sessionId : undefined);
}

async function lockSession(transaction, sessionId) {
  const [session] = await transaction
    .select()
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('no key update');
  if (!session) throw createNotFoundError('session', sessionId);
  return session;
}

function checkIsOpen({ id, status }) {
  if (status === 'cancelled') throw createCancelledError(id);
  if (status === 'done') throw new ApiError(409, 'session_finished', `session ${id} is done`);
}

/** Writes `columns`, then brings the reminders and any calendar entry up to date. Returns the new row. */
async function changeSession(transaction, previousSession, columns, now) {
  const [session] = await transaction
    .update(sessions)
    .set(columns)
    .where(eq(sessions.id, previousSession.id))
    .returning();
  await syncReminders(transaction, session, now);
  // A session that started at once never had a calendar entry.
  if (previousSession.status === 'scheduled' || previousSession.calendarRevision > 0) {
    await queueCalendarEntry(transaction, session, previousSession.principalId);
  }
  return session;
}

/** Gives the calls of `session` its principal, without changing their order. */
async function transferCalls(transaction, session) {
  await queryRows(
    transaction,
    `update calls set principal_id = $2, updated_at = now(),
       ${RECORD_FORMER_PRINCIPAL}
     where id in (select id from calls where session_id = $1 order by id for no key update)`,
    [session.id, session.principalId],
  );
}

/** Returns the fields of `input` that differ from `session`. Throws if one of them cannot be applied. */
async function getValidChanges(transaction, context, session, input) {
  const columns = input.startAt ? { ...input, startAt: new Date(input.startAt) } : input;
  const changes = Object.fromEntries(
    Object.entries(columns).filter(([name, value]) => !isDeepStrictEqual(value, session[name])),
  );
  if (changes.principalId) await resolvePrincipalId(transaction, context, changes.principalId);
  if (changes.startAt && session.status !== 'scheduled') {
    throw new ApiError(409, 'session_started', `startAt of the active session ${session.id} cannot change`);
  }
  if (changes.startAt) checkStartAt(changes.startAt, context.adapters.clock.now());
  return changes;
}

export async function updateSession(context, sessionId, { callIds = [], ...input }) {
  const result = await runTransaction(context.database, async (transaction) => {
    const previousSession = await lockSession(transaction, sessionId);
    checkIsOpen(previousSession);
    const changes = await getValidChanges(transaction, context, previousSession, input);
    const session =
      Object.keys(changes).length > 0
        ? await changeSession(transaction, previousSession, changes, context.adapters.clock.now())
        : previousSession;
    if (changes.principalId) await transferCalls(transaction, session);
    const principalIds = await assignCalls(transaction, context, callIds, session);
    return { previousSession, session, principalIds };
  });
  const { previousSession, session, principalIds } = result;
  if (previousSession.principalId !== session.principalId) publishSessionChange(context, previousSession);
  publishChanges(context, session, [previousSession.principalId, ...principalIds]);
  return getSession(context, sessionId);
}

/** Cancels a session and returns its open calls to the unassigned list. Repeating it changes nothing. */
export async function cancelSession(context, sessionId) {
  const session = await runTransaction(context.database, async (transaction) => {
    const previousSession = await lockSession(transaction, sessionId);
    if (previousSession.status === 'cancelled') return previousSession;
    checkIsOpen(previousSession);
    const openCalls = await queryRows(
      transaction,
      'select id from calls where session_id = $1 and status = any($2) order by position, id',
      [sessionId, OPEN_CALL_STATUSES],
    );
    const callIds = openCalls.map((call) => call.id);
    await assignCalls(transaction, context, callIds, null);
    return changeSession(transaction, previousSession, { status: 'cancelled' }, context.adapters.clock.now());
  });
  publishChanges(context, session);
  return getSession(context, sessionId);
}

import { describe, expect, it } from 'vitest';
import { createCall, createCallList, putResult, saveResult } from '../support/factories.js';
import { dialCall, getCall, getIds, listAttempts, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const CALLBACK_AT = '2031-06-12T15:00:00.000Z';
const TWO_PHONES = [{ e164: '+13125559001' }, { e164: '+13125559002' }];

const getWrongNumberFlags = (call) => call.contact.phones.map((phone) => phone.isWrongNumber);

describe('outcomes', () => {
  it.each([
    { outcome: 'pledged', fields: { pledgeCents: 50_000 }, status: 'completed' },
    { outcome: 'declined', status: 'completed' },
    { outcome: 'refused', status: 'completed' },
    { outcome: 'callback', fields: { callbackAt: CALLBACK_AT }, status: 'completed' },
    { outcome: 'wrong_number', status: 'completed' },
    { outcome: 'voicemail', status: 'voicemail_left' },
    { outcome: 'no_answer', status: 'pending' },
  ])('sets the call to $status for $outcome', async ({ outcome, fields, status }) => {
    const { principal, call } = await createCallList(server);
    const saved = await saveResult(principal, call, { outcome, ...fields });
    expect(saved.call).toMatchObject({ status, attempts: 1, lastResult: { outcome } });
  });

  it('moves an unanswered call to the end of the list', async () => {
    const { principal, session, calls } = await createCallList(server, 3);
    await saveResult(principal, calls[0], { outcome: 'no_answer' });
    expect(getIds(await listCalls(principal, session))).toEqual(getIds([calls[1], calls[2], calls[0]]));
  });

  it('marks the call failed after the third no-answer attempt', async () => {
    const { principal, call } = await createCallList(server);
    const statuses = [];
    for (let index = 0; index < 3; index += 1) {
      statuses.push((await saveResult(principal, call, { outcome: 'no_answer' })).call.status);
    }
    expect(statuses).toEqual(['pending', 'pending', 'failed']);
  });

  it('flags only the dialed number as wrong', async () => {
    const { principal } = await createCallList(server, 0);
    const call = await createCall(principal, { contact: { phones: TWO_PHONES } });
    const attempt = await dialCall(principal, call, TWO_PHONES[1]);
    const saved = await saveResult(principal, call, { attemptId: attempt.id, outcome: 'wrong_number' });
    expect(getWrongNumberFlags(saved.call)).toEqual([false, true]);
  });

  it('ignores pledge fields for another outcome', async () => {
    const { principal, call } = await createCallList(server);
    const saved = await saveResult(principal, call, { outcome: 'declined', pledgeCents: 500, isPaid: true });
    expect(saved.attempt).toMatchObject({ pledgeId: null, pledgeCents: null, isPaid: false });
  });

  it('credits a result that staff save to the principal of the call', async () => {
    const { principal, staff, call } = await createCallList(server);
    const { attempt } = await saveResult(staff, call, { outcome: 'declined' });
    expect(attempt).toMatchObject({ principalId: principal.id, callerId: staff.id, channel: 'logged' });
  });
});

describe('validation', () => {
  it.each([
    [{ outcome: 'pledged', pledgeCents: 0 }, { pledgeCents: 'too_small' }],
    [{ outcome: 'pledged', pledgeCents: 10_000_001 }, { pledgeCents: 'too_large' }],
    [{ outcome: 'pledged', pledgeCents: 10.5 }, { pledgeCents: 'invalid' }],
    [{ outcome: 'pledged' }, { pledgeCents: 'required' }],
    [{ outcome: 'pledged', pledgeCents: 100, pledgeDate: '2031-02-30' }, { pledgeDate: 'invalid' }],
    [{ outcome: 'callback' }, { callbackAt: 'required' }],
    [{ outcome: 'callback', callbackAt: 'tomorrow' }, { callbackAt: 'invalid' }],
    [{ outcome: 'maybe' }, { outcome: 'invalid' }],
    [{ outcome: 'declined', callId: undefined }, { callId: 'invalid' }],
  ])('saves nothing for %j', async (result, fields) => {
    const { principal, call } = await createCallList(server);
    const response = await putResult(principal, call, result);
    expect(response).toMatchObject({ status: 422, body: { error: { fields } } });
    expect(await getCall(principal, call)).toEqual(call);
  });

  it('accepts a pledge at the cap', async () => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await saveResult(principal, call, { outcome: 'pledged', pledgeCents: 10_000_000 });
    expect(attempt.pledgeCents).toBe(10_000_000);
  });

  it("accepts a UTC offset beyond PostgreSQL's range", async () => {
    const { principal, call } = await createCallList(server);
    const callbackAt = '2031-06-13T14:00:00+23:00';
    const { attempt } = await saveResult(principal, call, { outcome: 'callback', callbackAt });
    expect(attempt.callbackAt).toBe(CALLBACK_AT);
  });
});

describe('corrections', () => {
  async function correctResult(member, call, original, correction) {
    const { attempt } = await saveResult(member, call, original);
    return saveResult(member, call, { attemptId: attempt.id, revision: 2, ...correction });
  }

  it('replaces the result without adding an attempt', async () => {
    const { principal, call } = await createCallList(server);
    await correctResult(principal, call, { outcome: 'declined' }, { outcome: 'voicemail' });
    expect(await listAttempts(principal, call)).toMatchObject([{ outcome: 'voicemail', revision: 2 }]);
  });

  it('keeps the stored notes if they are omitted', async () => {
    const { principal, call } = await createCallList(server);
    const original = { outcome: 'declined', notes: 'Try in the fall' };
    const { attempt } = await correctResult(principal, call, original, { outcome: 'refused' });
    expect(attempt.notes).toBe('Try in the fall');
  });

  it('clears the flag of a number that was not wrong', async () => {
    const { principal, call } = await createCallList(server);
    const saved = await correctResult(principal, call, { outcome: 'wrong_number' }, { outcome: 'declined' });
    expect(getWrongNumberFlags(saved.call)).toEqual([false]);
  });

  it('flags the number that a correction of a logged call names', async () => {
    const { principal } = await createCallList(server, 0);
    const call = await createCall(principal, { contact: { phones: TWO_PHONES } });
    const correction = { outcome: 'wrong_number', ...TWO_PHONES[1] };
    const saved = await correctResult(principal, call, { outcome: 'declined' }, correction);
    expect(getWrongNumberFlags(saved.call)).toEqual([false, true]);
  });

  it('keeps a later skip when only the notes change', async () => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await saveResult(principal, call, { outcome: 'no_answer' });
    await principal.patch(`/calls/${call.id}`, { status: 'skipped' });
    const correction = { attemptId: attempt.id, revision: 2, outcome: 'no_answer', notes: 'Away' };
    expect((await saveResult(principal, call, correction)).call.status).toBe('skipped');
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCall, createCallList, putResult, saveResult } from '../support/factories.js';
import { getCall, getHome } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const YESTERDAY = '2031-06-10T19:00:00Z';

const savePledge = (member, call, fields) =>
  saveResult(member, call, { outcome: 'pledged', pledgeCents: 50_000, ...fields });

async function getTotals(principal) {
  const { pledgedTodayCents, raisedTodayCents } = (await getHome(principal)).principal;
  return { pledged: pledgedTodayCents, raised: raisedTodayCents };
}

describe('a new pledge', () => {
  it("is the contact's open pledge, due on the local day of the call", async () => {
    const { principal, call } = await createCallList(server);
    const saved = await savePledge(principal, call, { startedAt: '2031-06-11T03:00:00Z' });
    expect(saved.call.contact.openPledge).toEqual({
      id: saved.attempt.id,
      amountCents: 50_000,
      balanceCents: 50_000,
      dueDate: '2031-06-10',
    });
  });

  it('is pledged today but not raised', async () => {
    const { principal, call } = await createCallList(server);
    await savePledge(principal, call, { pledgeDate: '2031-07-01' });
    expect(await getTotals(principal)).toEqual({ pledged: 50_000, raised: 0 });
  });

  it('is raised and closed if the donor gave on the call', async () => {
    const { principal, call } = await createCallList(server);
    const saved = await savePledge(principal, call, { isPaid: true });
    expect(saved.call.contact.openPledge).toBeNull();
    expect(await getTotals(principal)).toEqual({ pledged: 50_000, raised: 50_000 });
  });
});

describe('a correction', () => {
  it.each([
    ['changes the amount', { pledgeCents: 20_000, isPaid: true }, { pledged: 20_000, raised: 20_000 }],
    ['removes the payment', { isPaid: false }, { pledged: 50_000, raised: 0 }],
    ['removes the pledge', { outcome: 'declined' }, { pledged: 0, raised: 0 }],
  ])('%s', async (name, correction, expectedTotals) => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await savePledge(principal, call, { isPaid: true });
    await savePledge(principal, call, { attemptId: attempt.id, revision: 2, ...correction });
    expect(await getTotals(principal)).toEqual(expectedTotals);
  });
});

describe('an update of an open pledge', () => {
  it('counts the pledge once, at its new amount', async () => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await savePledge(principal, call, { startedAt: '2031-06-11T15:00:00Z' });
    const laterCall = await createCall(principal, { contactId: call.contactId });
    await savePledge(principal, laterCall, { pledgeId: attempt.pledgeId, pledgeCents: 80_000 });
    expect(await getTotals(principal)).toEqual({ pledged: 80_000, raised: 0 });
  });

  it("counts the payment of yesterday's pledge only as raised today", async () => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await savePledge(principal, call, { startedAt: YESTERDAY });
    await savePledge(principal, call, { pledgeId: attempt.pledgeId, isPaid: true });
    expect(await getTotals(principal)).toEqual({ pledged: 0, raised: 50_000 });
  });

  it('records only the unpaid part as a payment', async () => {
    const { principal, call } = await createCallList(server);
    const { attempt } = await savePledge(principal, call, { startedAt: YESTERDAY, isPaid: true });
    await savePledge(principal, call, { pledgeId: attempt.pledgeId, pledgeCents: 80_000, isPaid: true });
    expect((await getTotals(principal)).raised).toBe(30_000);
  });

  it('counts the pledge once if the update is uploaded first', async () => {
    const { principal, call } = await createCallList(server);
    const pledgeId = randomUUID();
    await savePledge(principal, call, { pledgeId, pledgeCents: 80_000 });
    await savePledge(principal, call, { attemptId: pledgeId, startedAt: '2031-06-11T15:00:00Z' });
    expect((await getTotals(principal)).pledged).toBe(80_000);
  });

  it('restores the former amount when the update is corrected away', async () => {
    const { principal, call } = await createCallList(server);
    const original = await savePledge(principal, call, { startedAt: YESTERDAY });
    const update = await savePledge(principal, call, { pledgeId: original.attempt.id, pledgeCents: 80_000 });
    await saveResult(principal, call, { attemptId: update.attempt.id, revision: 2, outcome: 'voicemail' });
    expect((await getCall(principal, call)).contact.openPledge.amountCents).toBe(50_000);
  });

  it("refuses another contact's pledge", async () => {
    const { principal, calls } = await createCallList(server, 2);
    const { attempt } = await savePledge(principal, calls[0]);
    const result = { outcome: 'pledged', pledgeCents: 100, pledgeId: attempt.pledgeId };
    expect(await putResult(principal, calls[1], result)).toMatchObject({
      status: 422,
      body: { error: { fields: { pledgeId: 'invalid' } } },
    });
  });

  it("refuses another contact's pledge whose first result has not arrived", async () => {
    const { principal, calls } = await createCallList(server, 2);
    const result = { outcome: 'pledged', pledgeCents: 100, pledgeId: randomUUID() };
    await saveResult(principal, calls[0], result);
    expect((await putResult(principal, calls[1], result)).status).toBe(422);
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCall,
  createCallList,
  createOtherPrincipal,
  createSession,
  createTeam,
  saveResult,
} from '../support/factories.js';
import { assignCalls, getCall, getIds, listAllPages, listAttempts, listCalls } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const buildContact = (e164) => ({ firstName: 'Tom', lastName: 'Okafor', phones: [{ e164 }] });
const postCall = (member, body) => member.post(`/campaigns/${member.campaignId}/calls`, body);
const patchCall = (member, call, patch) => member.patch(`/calls/${call.id}`, patch);

describe('adding a call', () => {
  it('normalizes the number of a new contact', async () => {
    const { staff } = await createTeam(server);
    const call = await createCall(staff, { contact: buildContact('(312) 555-0142') });
    expect(call.contact.phones).toMatchObject([{ e164: '+13125550142', timeZones: ['America/Chicago'] }]);
  });

  it('names a number without an area code', async () => {
    const { staff } = await createTeam(server);
    const { body } = await postCall(staff, { contact: buildContact('555-0142') });
    expect(body.error.fields).toEqual({ 'phones.0.e164': 'invalid_phone' });
  });

  it('names the contact who already has the number', async () => {
    const { staff, call } = await createCallList(server);
    const { body } = await postCall(staff, { contact: buildContact(call.contact.phones[0].e164) });
    expect(body.error).toMatchObject({
      code: 'duplicate_phone',
      details: { contact: { id: call.contactId } },
    });
  });

  it('adds one call for concurrent requests with the same id', async () => {
    const { staff } = await createTeam(server);
    const input = { id: randomUUID(), contact: buildContact('312-555-0142') };
    await Promise.all([1, 2, 3].map(() => createCall(staff, input)));
    expect(getIds(await listCalls(staff, null))).toEqual([input.id]);
  });
});

describe('editing a call', () => {
  it('changes only the given field', async () => {
    const { staff, call } = await createCallList(server);
    const { body } = await patchCall(staff, call, { prepNotes: 'Ask about transit' });
    expect(body).toEqual({ ...call, prepNotes: 'Ask about transit', updatedAt: expect.any(String) });
  });

  it('skips a pending call', async () => {
    const { principal, call } = await createCallList(server);
    expect((await patchCall(principal, call, { status: 'skipped' })).body.status).toBe('skipped');
  });

  it('undoes a skip', async () => {
    const { principal, call } = await createCallList(server);
    await patchCall(principal, call, { status: 'skipped' });
    expect((await patchCall(principal, call, { status: 'pending' })).body.status).toBe('pending');
  });

  it.each(['skipped', 'pending'])('does not set a completed call to %s', async (status) => {
    const { principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'declined' });
    expect((await patchCall(principal, call, { status })).body.status).toBe('completed');
  });

  it('saves nothing for a deleted call', async () => {
    const { staff, call } = await createCallList(server);
    await staff.delete(`/calls/${call.id}`);
    expect((await patchCall(staff, call, { askCents: 1 })).status).toBe(404);
    expect((await staff.post(`/calls/${call.id}/restore`)).body.askCents).toBe(call.askCents);
  });
});

describe('deleting a call', () => {
  it('removes it from the list', async () => {
    const { staff, session, calls } = await createCallList(server, 2);
    await staff.delete(`/calls/${calls[0].id}`);
    expect(getIds(await listCalls(staff, session))).toEqual([calls[1].id]);
  });

  it('is undone at the former position', async () => {
    const { principal, session, calls } = await createCallList(server, 3);
    await principal.delete(`/calls/${calls[1].id}`);
    await principal.post(`/calls/${calls[1].id}/restore`);
    expect(getIds(await listCalls(principal, session))).toEqual(getIds(calls));
  });

  it('keeps its attempts', async () => {
    const { principal, call } = await createCallList(server);
    await saveResult(principal, call, { outcome: 'declined' });
    await principal.delete(`/calls/${call.id}`);
    expect(await listAttempts(principal, call)).toHaveLength(1);
  });
});

describe('assigning calls', () => {
  it('appends them in the given order', async () => {
    const { staff, calls } = await createCallList(server, 5);
    const session = await createSession(staff, { callIds: [calls[2].id] });
    await assignCalls(staff, [calls[4], calls[0], calls[3], calls[0]], session);
    expect(getIds(await listCalls(staff, session))).toEqual(
      getIds([2, 4, 0, 3].map((index) => calls[index])),
    );
  });

  it("gives them to the session's principal", async () => {
    const { campaign, principal, staff, call } = await createCallList(server);
    const { otherPrincipal, otherSession } = await createOtherPrincipal(server, campaign);
    await assignCalls(staff, [call], otherSession);
    expect((await getCall(otherPrincipal, call)).principalId).toBe(otherPrincipal.id);
    expect((await principal.get(`/calls/${call.id}`)).status).toBe(404);
  });

  it('keeps a call with the principal who takes it out of a session', async () => {
    const { principal, call } = await createCallList(server);
    await assignCalls(principal, [call], null);
    expect(getIds(await listCalls(principal, null))).toEqual([call.id]);
  });

  it('moves none if one is unknown', async () => {
    const { staff, session, call } = await createCallList(server);
    expect((await assignCalls(staff, [call, { id: randomUUID() }], null)).status).toBe(404);
    expect((await getCall(staff, call)).sessionId).toBe(session.id);
  });
});

describe('listing calls', () => {
  it('returns each call once across pages', async () => {
    const { campaign, staff, session, calls } = await createCallList(server, 6);
    const items = await listAllPages(
      staff,
      `/campaigns/${campaign.id}/calls?sessionId=${session.id}&limit=2`,
    );
    expect(getIds(items)).toEqual(getIds(calls));
  });

  it('filters by contact', async () => {
    const { campaign, staff, calls } = await createCallList(server, 3);
    const contactIds = [calls[0].contactId, calls[2].contactId];
    const { body } = await staff.get(`/campaigns/${campaign.id}/calls?contactIds=${contactIds}`);
    expect(getIds(body.items)).toEqual([calls[0].id, calls[2].id]);
  });
});

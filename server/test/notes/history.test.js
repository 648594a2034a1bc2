import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { requireSuccess, saveResult } from '../support/factories.js';
import { createLiveCall } from '../support/liveCalls.js';
import { getAttempt, listAllPages } from '../support/requests.js';
import { subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function uploadNotes(member, attempt, text, clientId = randomUUID()) {
  return requireSuccess(await member.put(`/attempts/${attempt.id}/notes`, { text, clientId }));
}

async function listHistory(member, attempt) {
  const snapshots = await listAllPages(member, `/attempts/${attempt.id}/note-history?limit=1`);
  return snapshots.map(({ authorName, text }) => `${authorName}: ${text}`);
}

describe('stored notes', () => {
  it('are not overwritten by a repeated upload', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    const clientId = randomUUID();
    await uploadNotes(principal, attempt, 'Earlier', clientId);
    await uploadNotes(staff, attempt, 'Later');
    expect(await uploadNotes(principal, attempt, 'Earlier', clientId)).toMatchObject({
      text: 'Later',
      notesVersion: 2,
    });
  });

  it('are kept by a result without notes', async () => {
    const { principal, staff, call, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
    expect((await getAttempt(staff, attempt)).notes).toBe('Send the link');
  });

  it('stay listed for the contact after a drop and a discard', async () => {
    const { principal, call, attempt } = await createLiveCall(server);
    await uploadNotes(principal, attempt, 'Send the link');
    await server.telephony.emitEvent({ attemptId: attempt.id, type: 'ended', reason: 'dropped' });
    await principal.post(`/attempts/${attempt.id}/discard`);
    const { body } = await principal.get(`/contacts/${call.contactId}/attempts?includeUnsaved=true`);
    expect(body.items).toMatchObject([{ notes: 'Send the link', outcome: null }]);
  });
});

describe('the note history', () => {
  it('keeps text that an upload replaced', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await uploadNotes(principal, attempt, 'Maxed out');
    expect(await listHistory(staff, attempt)).toEqual(['Jordan Lee: Send the link']);
  });

  it('keeps text that a socket message replaced', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    const socket = await subscribeSocket(server.url, principal);
    socket.send({ type: 'notes', attemptId: attempt.id, text: 'Maxed out', clientSequence: 1 });
    await socket.waitForMessage('notes.saved');
    expect(await listHistory(staff, attempt)).toEqual(['Jordan Lee: Send the link']);
  });

  it('keeps text that a result replaced', async () => {
    const { principal, staff, call, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined', notes: 'Maxed out' });
    expect(await listHistory(staff, attempt)).toEqual(['Jordan Lee: Send the link']);
  });

  it("omits an author's edits of their own text", async () => {
    const { staff, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await uploadNotes(staff, attempt, 'Maxed out');
    expect(await listHistory(staff, attempt)).toEqual([]);
  });

  it('omits text that another author only extended', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await uploadNotes(principal, attempt, 'Send the link today');
    expect(await listHistory(staff, attempt)).toEqual([]);
  });

  it('keeps text that another author extended and then erased', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    await uploadNotes(staff, attempt, 'Send the link');
    await uploadNotes(principal, attempt, 'Send the link today');
    await uploadNotes(principal, attempt, '');
    expect(await listHistory(staff, attempt)).toEqual(['Jordan Lee: Send the link']);
  });

  it('has one entry per author after simultaneous typing', async () => {
    const { principal, staff, owner, attempt } = await createLiveCall(server);
    for (let length = 1; length <= 9; length += 1) {
      await uploadNotes(staff, attempt, 'Send link'.slice(0, length));
      await uploadNotes(principal, attempt, 'Maxed out'.slice(0, length));
    }
    await uploadNotes(owner, attempt, '');
    expect(await listHistory(staff, attempt)).toEqual(['Elena Alvarez: Maxed out', 'Jordan Lee: Send link']);
  });

  it('keeps each of two unrelated texts of one author', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    for (const text of ['Send the link', 'Maxed out']) {
      await uploadNotes(staff, attempt, text);
      await uploadNotes(principal, attempt, '');
    }
    expect(await listHistory(staff, attempt)).toEqual(['Jordan Lee: Maxed out', 'Jordan Lee: Send the link']);
  });
});

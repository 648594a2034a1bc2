import { describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../../src/constants.js';
import { NOTES_RATE_LIMIT } from '../../src/modules/notes/createNotesReceiver.js';
import { createOtherPrincipal, saveResult } from '../support/factories.js';
import { createLiveCall } from '../support/liveCalls.js';
import { getAttempt } from '../support/requests.js';
import { openSocket, subscribeSocket } from '../support/socketClient.js';
import { setUpTestServer, startSecondInstance } from '../support/testServer.js';

const server = setUpTestServer();

function sendNotes(socket, attempt, text, clientSequence = 1) {
  socket.send({ type: 'notes', attemptId: attempt.id, text, clientSequence });
}

const listMessages = (socket, type) => socket.messages.filter((message) => message.type === type);

describe('a notes message', () => {
  it('reaches the principal on another server process, untrimmed', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    const principalSocket = await subscribeSocket(await startSecondInstance(server), principal);
    sendNotes(await subscribeSocket(server.url, staff), attempt, 'Wants a ');
    expect(await principalSocket.waitForMessage('notes.changed')).toEqual({
      type: 'notes.changed',
      attemptId: attempt.id,
      text: 'Wants a ',
      notesVersion: 1,
      authorId: staff.id,
      authorName: 'Jordan Lee',
    });
  });

  it('is forwarded at the maximum length, which exceeds a NOTIFY payload', async () => {
    const { staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    const text = 'é'.repeat(LIMITS.maxNotesLength);
    sendNotes(socket, attempt, text);
    expect((await socket.waitForMessage('notes.changed')).text).toBe(text);
  });

  it('is acknowledged with its sequence number and version', async () => {
    const { staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    sendNotes(socket, attempt, 'Hello', 7);
    expect(await socket.waitForMessage('notes.saved')).toMatchObject({ clientSequence: 7, notesVersion: 1 });
  });

  it('shows the others who is typing', async () => {
    const { principal, staff, attempt } = await createLiveCall(server);
    const principalSocket = await subscribeSocket(server.url, principal);
    sendNotes(await subscribeSocket(server.url, staff), attempt, 'H');
    expect(await principalSocket.waitForMessage('typing')).toMatchObject({ displayName: 'Jordan Lee' });
  });

  it('wins if it is the last of a burst', async () => {
    const { staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    for (let sequence = 1; sequence <= 50; sequence += 1)
      sendNotes(socket, attempt, `Text ${sequence}`, sequence);
    await vi.waitUntil(() => listMessages(socket, 'notes.saved').at(-1)?.clientSequence === 50, 10_000);
    expect((await getAttempt(staff, attempt)).notes).toBe('Text 50');
  });

  it('is hidden from another principal', async () => {
    const { campaign, staff, attempt } = await createLiveCall(server);
    const { otherPrincipal } = await createOtherPrincipal(server, campaign);
    const otherSocket = await subscribeSocket(server.url, otherPrincipal);
    const staffSocket = await subscribeSocket(server.url, staff);
    sendNotes(staffSocket, attempt, 'Private');
    await staffSocket.waitForMessage('notes.changed');
    otherSocket.send({ type: 'ping' });
    await otherSocket.waitForMessage('pong');
    expect(JSON.stringify(otherSocket.messages)).not.toContain(attempt.id);
  });

  it('is accepted after the result is saved', async () => {
    const { principal, staff, call, attempt } = await createLiveCall(server);
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
    const socket = await subscribeSocket(server.url, staff);
    sendNotes(socket, attempt, 'Try in June');
    await socket.waitForMessage('notes.saved');
    expect(await getAttempt(principal, attempt)).toMatchObject({ notes: 'Try in June', revision: 1 });
  });
});

describe('a notes message is rejected', () => {
  it('from another principal', async () => {
    const { campaign, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(
      server.url,
      (await createOtherPrincipal(server, campaign)).otherPrincipal,
    );
    sendNotes(socket, attempt, 'Hello');
    expect((await socket.waitForMessage('notes.rejected')).code).toBe('not_found');
  });

  it('before subscribe', async () => {
    const { attempt } = await createLiveCall(server);
    const socket = await openSocket(server.url);
    sendNotes(socket, attempt, 'Hello');
    expect((await socket.waitForMessage('notes.rejected')).code).toBe('unauthenticated');
  });

  it.each([
    ['above the length limit', 'a'.repeat(LIMITS.maxNotesLength + 1)],
    ['with a NUL character', 'a\0'],
  ])('%s', async (name, text) => {
    const { staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    sendNotes(socket, attempt, text);
    expect((await socket.waitForMessage('notes.rejected')).code).toBe('validation_failed');
  });

  it('above the rate limit', async () => {
    const { staff, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    for (let sequence = 0; sequence <= NOTES_RATE_LIMIT.points; sequence += 1)
      sendNotes(socket, attempt, 'a', sequence);
    expect((await socket.waitForMessage('notes.rejected')).code).toBe('rate_limited');
  });
});

describe('other writes', () => {
  it("forward a result's notes", async () => {
    const { principal, staff, call, attempt } = await createLiveCall(server);
    const socket = await subscribeSocket(server.url, staff);
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined', notes: 'Maxed out' });
    expect((await socket.waitForMessage('notes.changed')).text).toBe('Maxed out');
  });

  it("announce the contact's change when typing after Save pauses", async () => {
    const { principal, call, attempt } = await createLiveCall(server);
    await saveResult(principal, call, { attemptId: attempt.id, outcome: 'declined' });
    const socket = await subscribeSocket(server.url, principal);
    sendNotes(socket, attempt, 'Try in June');
    await socket.waitForMessage('notes.changed');
    socket.messages.length = 0;
    await server.clock.advance(5000);
    await server.runDueJobs();
    expect((await socket.waitForMessage('calls.changed')).contactIds).toEqual([call.contactId]);
  });
});

import { expect, it, onTestFinished } from 'vitest';
import { launchPhones } from '../../../e2e/telephony/launchPhones.mjs';
import { requireSuccess } from '../support/factories.js';
import { createHttpClient } from '../support/httpClient.js';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpProductionServer } from './support/setUpProductionServer.js';
import { waitUntil } from './support/waitUntil.js';

const media = setUpMedia();
const server = setUpProductionServer(media);

const countConnections = ({ logLines }) =>
  logLines.filter((line) => line.includes('connection is open')).length;

async function startSecondProcess() {
  const secondProcess = await server.startProcess({ port: 3001 });
  onTestFinished(() => secondProcess.kill());
  return secondProcess;
}

it('drops the call of a dead phone, but not a muted caller or a listener', async () => {
  const quietCall = await server.connectCall();
  await quietCall.phone.setMuted(true);
  const { audio } = requireSuccess(await quietCall.staff.post(`/conferences/${quietCall.attempt.id}/listen`));
  const listener = await media.connectPhone(audio);
  const deadPhones = await launchPhones();
  onTestFinished(deadPhones.kill);
  const deadPhone = await deadPhones.openPhone();
  const call = await server.dial();
  await deadPhone.connect(call.audio, 'caller');
  const contact = await media.trunk.waitForCall(call.attempt.e164);
  await contact.answer();
  await expect.poll(contact.audio.listTones).toEqual(['caller']);

  await deadPhones.kill();

  await expect.poll(call.getAttempt).toMatchObject({ endReason: 'dropped' });
  await expect.poll(() => contact.isEnded).toBe(true);
  await expect.poll(listener.listTones).toEqual(['contact']);
});

it('drops a call whose caller never joins, and removes a listener who never joins', async () => {
  const connectedCall = await server.connectCall();
  requireSuccess(await connectedCall.staff.post(`/conferences/${connectedCall.attempt.id}/listen`));

  const { attempt, getAttempt } = await server.dial();
  const contact = await media.trunk.waitForCall(attempt.e164);

  await expect.poll(getAttempt).toMatchObject({ endReason: 'dropped' });
  await expect.poll(() => contact.isEnded).toBe(true);
  await expect.poll(connectedCall.getAttempt).toMatchObject({ state: 'connected', listeners: [] });
});

it('keeps the audio of a call while the server is down', async () => {
  const { phone, contact } = await server.connectCall();

  await server.kill();

  await expect.poll(phone.listTones).toEqual(['contact']);
  await expect.poll(contact.audio.listTones).toEqual(['caller']);
  await server.start();
});

it('controls a call again after a restart', async () => {
  const { contact, phone, getAttempt } = await server.connectCall();
  await server.kill();
  await server.start();
  await expect.poll(phone.listTones).toEqual(['contact']);
  expect(await getAttempt()).toMatchObject({ state: 'connected' });

  contact.hangUp();

  await expect.poll(getAttempt).toMatchObject({ endReason: 'contact_hangup' });
});

it('ends the calls that lost a leg while the server was down', async () => {
  const [firstCall, secondCall] = [await server.connectCall(), await server.connectCall()];
  await server.kill();
  firstCall.contact.hangUp();
  await secondCall.phone.disconnect();

  await server.start();

  await expect.poll(media.asterisk.listResources).toEqual([]);
  await expect.poll(firstCall.getAttempt).toMatchObject({ state: 'ended' });
  await expect.poll(secondCall.getAttempt).toMatchObject({ state: 'ended' });
});

it('exits on SIGTERM without ending a call', async () => {
  const { phone } = await server.connectCall();

  expect(await server.kill('SIGTERM')).toBe(0);

  await server.start();
  await expect.poll(phone.listTones).toEqual(['contact']);
});

it('hangs up through a process that does not hold the event connection', async () => {
  const secondProcess = await startSecondProcess();
  const { attempt, principal, contact } = await server.connectCall();

  const client = createHttpClient(secondProcess.url, principal.token);
  requireSuccess(await client.post(`/attempts/${attempt.id}/hang-up`));

  await expect.poll(() => contact.isEnded).toBe(true);
  expect(countConnections(secondProcess)).toBe(0);
});

it('passes the event connection to another process when its holder dies', async () => {
  const secondProcess = await startSecondProcess();
  const { contact, phone } = await server.connectCall();

  await server.kill();
  await waitUntil('the second process has connected', () => countConnections(secondProcess) === 1);
  contact.hangUp();

  await expect.poll(phone.getState).toMatchObject({ disconnectionCount: 1 });
});

it('regains a lost event connection and keeps the call', async () => {
  const { contact, phone, getAttempt } = await server.connectCall();
  const connectionCount = countConnections(server.process);

  // Asterisk gives the application's events to the newest connection.
  const socket = media.asterisk.ari.openEventSocket();
  onTestFinished(() => socket.terminate());
  await waitUntil('the server has reconnected', () => countConnections(server.process) > connectionCount);
  await expect.poll(phone.listTones).toEqual(['contact']);
  contact.hangUp();

  await expect.poll(getAttempt).toMatchObject({ endReason: 'contact_hangup' });
});

it('reconnects to a restarted Asterisk and ends the attempts that it lost', async () => {
  const { phone, getAttempt } = await server.connectCall();

  await media.asterisk.restart();

  await expect.poll(getAttempt).toMatchObject({ state: 'ended' });
  await expect.poll(phone.getState).toMatchObject({ disconnectionCount: 1 });
});

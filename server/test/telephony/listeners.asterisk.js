import { expect, it } from 'vitest';
import { createMember, requireSuccess } from '../support/factories.js';
import { setUpMedia } from './support/setUpMedia.js';
import { setUpProductionServer } from './support/setUpProductionServer.js';
import { waitUntil } from './support/waitUntil.js';

const ONE_SECOND_PACKET_COUNT = 50;

const media = setUpMedia();
const server = setUpProductionServer(media);

async function requestAudio(member, attempt) {
  return requireSuccess(await member.post(`/conferences/${attempt.id}/listen`)).audio;
}

async function waitForTransmission({ uri }) {
  const { ari } = media.asterisk;
  const [, endpointName] = uri.match(/^sip:(.+)@/);
  const [channelId] = (await ari.request('GET', `/endpoints/PJSIP/${endpointName}`)).channel_ids;
  await waitUntil("Asterisk receives the listener's audio", async () => {
    const { rxcount } = await ari.request('GET', `/channels/${channelId}/rtp_statistics`);
    return rxcount > ONE_SECOND_PACKET_COUNT;
  });
}

it('lets a listener hear both parties without a microphone', async () => {
  const { attempt, staff } = await server.connectCall();

  const listener = await media.connectPhone(await requestAudio(staff, attempt));

  await expect.poll(listener.listTones).toEqual(['caller', 'contact']);
  expect(await listener.getState()).toMatchObject({ microphoneRequestCount: 0 });
});

it('lets nobody hear a listener who transmits', async () => {
  const { attempt, campaign, staff, phone, contact } = await server.connectCall();
  const otherStaff = await createMember(server, campaign, 'staff');
  const otherListener = await media.connectPhone(await requestAudio(otherStaff, attempt));
  const audio = await requestAudio(staff, attempt);

  await media.connectPhone(audio, 'listener');
  await waitForTransmission(audio);

  const tonesByParty = await Promise.all(
    [phone, contact.audio, otherListener].map((party) => party.listTones()),
  );
  expect(tonesByParty).toEqual([['contact'], ['caller'], ['caller', 'contact']]);
});

it('hangs up a removed listener and refuses their credentials', async () => {
  const { attempt, principal, staff } = await server.connectCall();
  const audio = await requestAudio(staff, attempt);
  const listener = await media.connectPhone(audio);

  requireSuccess(await principal.delete(`/conferences/${attempt.id}/listeners/${staff.id}`));

  await expect.poll(listener.getState).toMatchObject({ disconnectionCount: 1 });
  await expect(listener.connect(audio)).rejects.toThrow('Authentication Error');
});

it('keeps the audio of both parties after a listener has left', async () => {
  const { attempt, staff, phone, contact, expectAttempt } = await server.connectCall();
  const listener = await media.connectPhone(await requestAudio(staff, attempt));

  await listener.disconnect();
  await expectAttempt({ listeners: [] });

  await expect.poll(phone.listTones).toEqual(['contact']);
  await expect.poll(contact.audio.listTones).toEqual(['caller']);
});

it('disconnects the listeners when the call ends', async () => {
  const { attempt, staff, contact } = await server.connectCall();
  const listener = await media.connectPhone(await requestAudio(staff, attempt));

  contact.hangUp();

  await expect.poll(listener.getState).toMatchObject({ disconnectionCount: 1 });
});

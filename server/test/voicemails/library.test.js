import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../dev/createToneWav.js';
import { LIMITS } from '../../src/constants.js';
import { createTeam } from '../support/factories.js';
import { getErrorCode } from '../support/liveCalls.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVoicemail, getLibraryPath, postVoicemail } from './voicemailHelpers.js';

const server = setUpTestServer();

const readRecording = (fileName) => readFileSync(new URL(`recordings/${fileName}`, import.meta.url));
const listVoicemails = async (member) => (await member.get(getLibraryPath(member))).body.items;
const getDefaultIds = async (member) =>
  (await listVoicemails(member)).filter(({ isDefault }) => isDefault).map(({ id }) => id);

describe('uploading', () => {
  it.each([
    ['chromium.webm', 'audio/webm'],
    ['chromium-streamed.webm', 'audio/webm'],
    ['chromium.mp4', 'audio/mp4'],
    // Encoded with ffmpeg in the codec and container brands of iOS and Android.
    ['aac.m4a', 'audio/mp4'],
    ['aac-mp42.m4a', 'audio/mp4'],
  ])('measures the 3 seconds of %s', async (fileName, contentType) => {
    const { staff } = await createTeam(server);
    const voicemail = await createVoicemail(staff, { audio: readRecording(fileName) });
    expect(voicemail).toMatchObject({ durationSec: 3, contentType });
  });

  it('accepts exactly 60 seconds', async () => {
    const { staff } = await createTeam(server);
    expect((await createVoicemail(staff, { audio: createToneWav(60) })).durationSec).toBe(60);
  });

  it.each([
    ['60.1 seconds', 'voicemail_too_long', () => createToneWav(60.1)],
    ['half a second', 'voicemail_too_short', () => createToneWav(0.5)],
    ['text', 'not_audio', () => 'First name,Last name,Phone'],
    ['an empty file', 'not_audio', () => ''],
    ['a truncated header', 'not_audio', () => readRecording('chromium.mp4').subarray(0, 60)],
    ['an oversized file', 'body_too_large', () => Buffer.alloc(LIMITS.maxVoicemailByteCount + 1)],
  ])('refuses %s as %s', async (_, expectedCode, createAudio) => {
    const { staff } = await createTeam(server);
    expect(getErrorCode(await postVoicemail(staff, { audio: createAudio() }))).toBe(expectedCode);
  });

  it('stores a repeated upload once', async () => {
    const { staff } = await createTeam(server);
    const id = randomUUID();
    await Promise.all([createVoicemail(staff, { id }), createVoicemail(staff, { id })]);
    expect(await listVoicemails(staff)).toHaveLength(1);
  });

  it('refuses a recording beyond the limit of the library', async () => {
    const { staff } = await createTeam(server);
    for (let index = 0; index < LIMITS.maxVoicemailCount; index += 1) await createVoicemail(staff);
    expect(getErrorCode(await postVoicemail(staff))).toBe('voicemail_limit');
  });
});

describe('the default', () => {
  it('is the first recording', async () => {
    const { staff } = await createTeam(server);
    const first = await createVoicemail(staff);
    await createVoicemail(staff);
    expect(await getDefaultIds(staff)).toEqual([first.id]);
  });

  it('moves to the chosen recording', async () => {
    const { staff } = await createTeam(server);
    await createVoicemail(staff);
    const second = await createVoicemail(staff);
    await staff.patch(`${getLibraryPath(staff)}/${second.id}`, { isDefault: true });
    expect(await getDefaultIds(staff)).toEqual([second.id]);
  });

  it('passes to a confirmed recording when it is deleted', async () => {
    const { staff } = await createTeam(server);
    const first = await createVoicemail(staff);
    const confirmed = await createVoicemail(staff);
    await createVoicemail(staff, { isIdentificationConfirmed: false });
    await staff.delete(`${getLibraryPath(staff)}/${first.id}`);
    expect(await getDefaultIds(staff)).toEqual([confirmed.id]);
  });
});

it('changes only the patched field', async () => {
  const { staff } = await createTeam(server);
  const voicemail = await createVoicemail(staff);
  const { body } = await staff.patch(`${getLibraryPath(staff)}/${voicemail.id}`, { name: 'Thank you' });
  expect(body).toEqual({ ...voicemail, name: 'Thank you' });
});

it('serves the uploaded audio to a member', async () => {
  const { staff, principal } = await createTeam(server);
  const { audioUrl } = await createVoicemail(staff, { audio: readRecording('chromium.webm') });
  const response = await fetch(server.url + audioUrl, {
    headers: { authorization: `Bearer ${principal.token}` },
  });
  expect(Buffer.from(await response.arrayBuffer())).toEqual(readRecording('chromium.webm'));
});

it.each([
  ['get', '/audio', undefined],
  ['patch', '', { name: 'Taken' }],
  ['delete', '', undefined],
])("answers 404 to %s for another campaign's recording", async (method, suffix, body) => {
  const voicemail = await createVoicemail((await createTeam(server)).staff);
  const { owner } = await createTeam(server);
  expect((await owner[method](`${getLibraryPath(owner)}/${voicemail.id}${suffix}`, body)).status).toBe(404);
});

import { afterAll, afterEach, beforeAll, expect, onTestFinished, vi } from 'vitest';
import { launchPhones } from '../../../../e2e/telephony/launchPhones.mjs';
import { startAsterisk } from './startAsterisk.js';
import { startTrunk } from './startTrunk.js';
import { waitUntil } from './waitUntil.js';

const CLEANUP_TIMEOUT_MS = 20_000;

/** Starts the trunk, Asterisk and Chromium for the calling test file. The object is filled in `beforeAll`. */
export function setUpMedia() {
  let phones;
  const media = {
    /** Returns a phone that is closed after the test. */
    async openPhone() {
      const phone = await phones.openPhone();
      onTestFinished(phone.close);
      return phone;
    },

    /** Returns a phone that has joined with `audio` and transmits `toneName`, if that is given. */
    async connectPhone(audio, toneName) {
      const phone = await media.openPhone();
      await phone.connect(audio, toneName);
      return phone;
    },

    /** Answers the call to the user's own number `e164`, presses `key` at the prompt and returns the call. */
    async answerLine(e164, key = '1') {
      const line = await media.trunk.waitForCall(e164);
      await line.answer('caller');
      await waitUntil('the prompt plays', line.audio.hasReceivedAudio);
      line.audio.pressKey(key);
      return line;
    },
  };

  beforeAll(async () => {
    media.trunk = await startTrunk();
    media.asterisk = await startAsterisk(media.trunk);
    phones = await launchPhones();
  });

  // Every test thereby checks that its calls leave nothing behind.
  afterEach(() =>
    vi.waitFor(async () => {
      media.trunk.endAllCalls();
      expect(await media.asterisk.listResources()).toEqual([]);
    }, CLEANUP_TIMEOUT_MS),
  );

  afterAll(async () => {
    await phones?.kill();
    await media.asterisk?.stop();
    media.trunk?.stop();
  });
  return media;
}

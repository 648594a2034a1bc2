import { SAMPLE_RATE } from './audio.js';
import { createKeyTone, createNoise, createSilence, createTone, mixSignals } from './signals.js';
import { readPrompt, synthesizeSpeech } from './voicemailAudio.js';

// Each function returns a list of signals, which the far end sends in order from the answer on.

const GREETING_TEXT = 'You have reached Miriam and David please leave us a message';
const SENTENCE_TEXT = 'Good afternoon this is Miriam Katz speaking how can I help you today';

export const createGreeting = () => [synthesizeSpeech(GREETING_TEXT), createTone(1000, 400)];

/** Each ends with its beep. */
export const GREETINGS = {
  'a short greeting and a 1000 Hz beep': createGreeting,
  'a long greeting and a 440 Hz beep of 1 s': () => [
    synthesizeSpeech(
      `${GREETING_TEXT}. We are travelling until the end of the month, and will call you back when we return.`,
      'en-gb+m3',
    ),
    createTone(440, 1000),
  ],
  'a pause of 2.2 s in the greeting and an 850 Hz beep': () => [
    synthesizeSpeech(GREETING_TEXT, 'en-us+f3'),
    createSilence(2200),
    synthesizeSpeech('Wait for the tone.', 'en-us+f3'),
    createTone(850, 300),
  ],
  "a recorded voice and Asterisk's own beep": () => [readPrompt('vm-intro'), readPrompt('beep')],
  'a Spanish greeting and a 1400 Hz beep of 200 ms': () => [
    synthesizeSpeech('En este momento no podemos atenderle deje su mensaje después de la señal', 'es+f2'),
    createTone(1400, 200),
  ],
  'a greeting that starts after 3 s and a quiet 1950 Hz beep': () => [
    createSilence(3000),
    readPrompt('vm-nobodyavail'),
    createTone(1950, 500, 0.04),
  ],
  'a noisy line and a 620 Hz beep': () => [
    mixSignals(
      [...synthesizeSpeech(GREETING_TEXT, 'en-gb+f4'), ...createTone(620, 500)],
      createNoise(6000, 0.02),
    ),
  ],
};

/** Each returns `{ contact, caller?, key? }`. The contact presses `key` after its audio, by RFC 4733. */
export const LIVE_PICKUPS = {
  'a short hello': () => ({ contact: [createSilence(1000), synthesizeSpeech('Hello?')] }),
  'a long sentence': () => ({ contact: [synthesizeSpeech(SENTENCE_TEXT, 'en-us+f3')] }),
  silence: () => ({ contact: [createSilence(6000)] }),
  noise: () => ({ contact: [createNoise(6000, 0.2)] }),
  'a key press': () => ({ contact: [synthesizeSpeech(SENTENCE_TEXT)], key: '5' }),
  'an in-band key press': () => ({ contact: [synthesizeSpeech(SENTENCE_TEXT), createKeyTone(400, 4)] }),
  'music of chords': () => ({
    contact: [440, 523, 587, 659, 523, 440].map((rootHz) =>
      mixSignals(...[1, 1.25, 1.5].map((ratio) => createTone(rootHz * ratio, 900, 0.15))),
    ),
  }),
  'music of pure notes': () => ({
    contact: [523, 659, 784, 659, 880, 784, 659, 587, 523, 659, 587, 523].flatMap((frequencyHz) => [
      createTone(frequencyHz, 400),
      createSilence(100),
    ]),
  }),
  'a call-screening prompt': () => ({
    contact: [
      synthesizeSpeech(
        'The person you are calling uses a screening service. Say your name and why you are calling.',
      ),
    ],
  }),
  'a person who picks up during the greeting': () => ({
    contact: [
      readPrompt('vm-intro').slice(0, 3.5 * SAMPLE_RATE),
      createNoise(40, 0.8),
      createSilence(400),
      synthesizeSpeech('Hello? Sorry, I am here.', 'en-gb+m3'),
    ],
  }),
  'a person who picks up right after the beep': () => ({
    contact: [...createGreeting(), createSilence(300), synthesizeSpeech('Hello?', 'en-us+f3')],
  }),
  'a beep and a silence in the middle of a conversation': () => ({
    contact: [synthesizeSpeech(SENTENCE_TEXT, 'en-us+f3'), createSilence(3500), createTone(1400, 400)],
    caller: [createSilence(4500), synthesizeSpeech('Hi Miriam, this is Dana.')],
  }),
};

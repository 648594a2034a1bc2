import { buildCall } from '../../dev/records.fake';
import { createSubtitleFormatter } from '../../src/utils/callSubtitles';

const noAnswer = { outcome: 'no_answer' };
const pledge = { outcome: 'pledged', pledgeCents: 100_000 };

it.each([
  ['12:00 PM local time', { contact: { phones: [{ timeZones: ['America/Los_Angeles'] }] } }],
  ['High priority · 2:00 PM', { priority: 'high' }],
  ['No answer once · 2:00 PM', { attempts: 1, lastResult: noAnswer }],
  ['No answer 3 times', { status: 'failed', attempts: 3, lastResult: noAnswer }],
  ['Pledged $1,000', { status: 'completed', lastResult: pledge }],
  ['Not sent · Pledged $1,000', { status: 'completed', lastResult: pledge, hasUnsentResult: true }],
  ['Call back Tomorrow, 10:00 AM', { callbackAt: '2031-06-12T15:00:00Z' }],
  ["Won't be dialed", { contact: { doNotCall: true } }],
  ['Do not call', { status: 'skipped', contact: { doNotCall: true } }],
  ['No working number', { contact: { phones: [{ isWrongNumber: true }] } }],
])('describes a call as "%s"', (expectedText, callFields) => {
  const getSubtitle = createSubtitleFormatter(new Date(), 'America/Chicago');

  // The zone's name is appended unless the test runs in Central time.
  expect(getSubtitle(buildCall(callFields)).replace(/ Central$/, '')).toBe(expectedText);
});

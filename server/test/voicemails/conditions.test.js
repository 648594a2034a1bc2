import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { contacts } from '../../src/db/schema/contacts.js';
import { createCall, createCallList } from '../support/factories.js';
import { findAdapterCall, getErrorCode } from '../support/liveCalls.js';
import { getAttempt } from '../support/requests.js';
import { setUpTestServer, TEST_START_TIME } from '../support/testServer.js';
import {
  createDropList,
  createGreetingCall,
  createVoicemail,
  emitEvent,
  getLibraryPath,
  postDrop,
  setConsent,
} from './voicemailHelpers.js';

const server = setUpTestServer();

const getVoicemailPath = ({ staff, voicemail }) => `${getLibraryPath(staff)}/${voicemail.id}`;

/** Each entry breaks one condition. They are in the order of the checks. */
const VIOLATIONS = [
  ['do_not_call', ({ staff, call }) => staff.put(`/contacts/${call.contactId}/do-not-call`)],
  ['outside_voicemail_hours', () => server.clock.setTime('2031-06-12T03:00:00Z')],
  ['voicemail_missing', (list) => list.staff.delete(getVoicemailPath(list))],
  [
    'identification_unconfirmed',
    (list) => list.staff.patch(getVoicemailPath(list), { isIdentificationConfirmed: false }),
  ],
  ['consent_missing', ({ staff, call }) => setConsent(staff, call, false)],
];

it.each(VIOLATIONS.map(([code], index) => [code, index]))(
  'refuses a request with %s before any later condition',
  async (expectedCode, index) => {
    const list = await createDropList(server);
    for (const [, violate] of VIOLATIONS.slice(index).reverse()) await violate(list);
    expect(getErrorCode(await postDrop(list))).toBe(expectedCode);
  },
);

it.each(VIOLATIONS)('plays nothing if %s arises before the beep', async (reason, violate) => {
  const list = await createGreetingCall(server);
  await violate(list);
  await emitEvent(server, list.attempt, 'voicemailReady');
  expect((await getAttempt(list.principal, list.attempt)).voicemailDrop).toMatchObject({
    state: 'refused',
    reason,
    playbackStartedAt: null,
  });
});

it.each([
  ['human', 'machine_not_detected'],
  ['no_beep', 'beep_not_detected'],
  ['speech', 'speech_detected'],
])(
  'refuses the drop and keeps the caller on the call when detection reports %s',
  async (detection, reason) => {
    const { principal, attempt } = await createGreetingCall(server);
    await emitEvent(server, attempt, 'voicemailUnavailable', detection);
    expect((await getAttempt(principal, attempt)).voicemailDrop).toMatchObject({ state: 'refused', reason });
    expect(findAdapterCall(server, attempt)).toBeDefined();
  },
);

describe('calling hours', () => {
  const CHICAGO = '+13125550142';
  const PHOENIX = '+16025550142';
  const HONOLULU = '+18085550142';
  const FLORIDA_PANHANDLE = '+18505550142';
  const UNKNOWN_AREA_CODE = '+19995550142';

  // Daylight saving starts on 2031-03-09 and ends on 2031-11-02.
  describe.each([
    ['Chicago in summer', CHICAGO, '2031-06-11T13:00Z', '2031-06-12T02:00Z'],
    ['Chicago when daylight saving starts', CHICAGO, '2031-03-09T13:00Z', '2031-03-10T02:00Z'],
    ['Chicago when daylight saving ends', CHICAGO, '2031-11-02T14:00Z', '2031-11-03T03:00Z'],
    ['Arizona in summer', PHOENIX, '2031-06-11T15:00Z', '2031-06-12T04:00Z'],
    ['Arizona in winter', PHOENIX, '2031-12-11T15:00Z', '2031-12-12T04:00Z'],
    ['Hawaii', HONOLULU, '2031-06-11T18:00Z', '2031-06-12T07:00Z'],
    ['a split area code', FLORIDA_PANHANDLE, '2031-06-11T13:00Z', '2031-06-12T01:00Z'],
    ['an unknown area code', UNKNOWN_AREA_CODE, '2031-06-11T18:00Z', '2031-06-12T01:00Z'],
  ])('for %s', (_, e164, startTime, endTime) => {
    const EDGE_OFFSET_MS = 30_000;

    it.each([
      ['have not started just before 08:00', startTime, -EDGE_OFFSET_MS, 'outside_voicemail_hours'],
      ['have started at 08:00', startTime, 0, undefined],
      ['have not ended just before 21:00', endTime, -EDGE_OFFSET_MS, undefined],
      ['have ended at 21:00', endTime, 0, 'outside_voicemail_hours'],
    ])('%s', async (__, edgeTime, offsetMs, expectedCode) => {
      const { principal, staff, session } = await createCallList(server, 0);
      const call = await createCall(staff, { sessionId: session.id, contact: { phones: [{ e164 }] } });
      await createVoicemail(staff);
      await setConsent(staff, call, true);
      await server.clock.setTime(new Date(Date.parse(edgeTime) + offsetMs).toISOString());
      expect(getErrorCode(await postDrop({ principal, call }))).toBe(expectedCode);
    });
  });

  it("follow the contact's explicit time zone, not the number", async () => {
    const list = await createDropList(server);
    await list.staff.patch(`/contacts/${list.call.contactId}`, { timeZone: 'Europe/Athens' });
    expect((await postDrop(list)).body.error.details.timeZones).toEqual(['Europe/Athens']);
  });
});

it('keeps the time and the user of the first consent', async () => {
  const { principal, staff, call } = await createDropList(server);
  await server.clock.setTime('2031-07-01T19:00:00Z');
  await setConsent(staff, call, true);
  const [contact] = await server.database.select().from(contacts).where(eq(contacts.id, call.contactId));
  expect(contact.voicemailConsentUserId).toBe(principal.id);
  expect(contact.voicemailConsentAt.toISOString().slice(0, 10)).toBe(TEST_START_TIME.slice(0, 10));
});

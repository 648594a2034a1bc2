import { expect, it } from 'vitest';
import { buildProfile, pairBrowser, pushProfile } from '../support/extension.js';
import { generatePhoneNumber, requireSuccess, saveResult } from '../support/factories.js';
import { getErrorCode } from '../support/liveCalls.js';
import { getAttempt, getCall } from '../support/requests.js';
import { setUpTestServer } from '../support/testServer.js';
import { createDropList, createGreetingCall, emitEvent, postDrop } from './voicemailHelpers.js';

const server = setUpTestServer();

const getNumber = ({ call }) => call.contact.phones[0].e164;
const hasConsent = async ({ staff, call }) => (await getCall(staff, call)).contact.hasVoicemailConsent;
const setPhones = async ({ staff, call }, phones) =>
  requireSuccess(await staff.patch(`/contacts/${call.contactId}`, { phones }));

it('clears consent when an edit adds a number', async () => {
  const list = await createDropList(server);
  await setPhones(list, [{ e164: generatePhoneNumber() }]);
  expect(await hasConsent(list)).toBe(false);
});

it('keeps consent when an edit changes only a label', async () => {
  const list = await createDropList(server);
  await setPhones(list, [{ label: 'Work', e164: getNumber(list) }]);
  expect(await hasConsent(list)).toBe(true);
});

it('clears consent when the extension adds a number', async () => {
  const list = await createDropList(server);
  const phones = [{ e164: getNumber(list) }, { e164: generatePhoneNumber() }];
  const browser = await pairBrowser(server, list.staff);
  requireSuccess(await pushProfile(browser, buildProfile({ phones, isRepeatAllowed: true })));
  expect(await hasConsent(list)).toBe(false);
});

it('refuses a drop to a number that is flagged as wrong', async () => {
  const list = await createDropList(server);
  await saveResult(list.principal, list.call, { outcome: 'wrong_number' });
  expect(getErrorCode(await postDrop(list, { e164: getNumber(list) }))).toBe('consent_missing');
});

it('plays nothing if the number is flagged as wrong during the greeting', async () => {
  const list = await createGreetingCall(server);
  await setPhones(list, [{ e164: getNumber(list), isWrongNumber: true }]);
  await emitEvent(server, list.attempt, 'voicemailReady');
  const { voicemailDrop } = await getAttempt(list.principal, list.attempt);
  expect(voicemailDrop).toMatchObject({ state: 'refused', reason: 'consent_missing' });
});

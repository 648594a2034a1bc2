import { randomInt } from 'node:crypto';
import { expect } from '@playwright/test';
import { createTeam, requestApi } from './api';
import { getButton, openApp } from './app';

/** The server refuses to dial this exchange. */
const PREMIUM_EXCHANGE = 976;

/** Returns a Chicago number that no other test uses, since call scenarios are set by number. */
export function createPhoneNumber() {
  return `+1312${randomInt(200, PREMIUM_EXCHANGE)}${String(randomInt(10_000)).padStart(4, '0')}`;
}

/** Creates a team whose principal has a session with one call for each `{ name, contact?, ...callFields }`. */
export async function createCallingTeam(donors) {
  const team = await createTeam();
  const { request } = team.principal;
  const campaignPath = `/campaigns/${team.campaignId}`;
  const session = await request('POST', `${campaignPath}/sessions`, { title: 'Afternoon calls' });
  const calls = [];
  for (const { name, contact: contactFields, ...callFields } of donors) {
    const [firstName, lastName] = name.split(' ');
    const phones = [{ label: 'Mobile', e164: createPhoneNumber() }];
    const contact = { firstName, lastName, phones, ...contactFields };
    const body = { sessionId: session.id, contact, askCents: 100_000, ...callFields };
    calls.push(await request('POST', `${campaignPath}/calls`, body));
  }
  return { ...team, session, calls };
}

export function setCallScenario(call, scenario) {
  return requestApi('PUT', '/dev/next-call', { body: { scenario, e164: call.contact.phones[0].e164 } });
}

export async function openDialer(page, member) {
  await openApp(page, member);
  await getButton(page, 'Start call time').click();
  await expect(getButton(page, 'Log result')).toBeVisible();
}

export function getOption(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

import { expect, it } from 'vitest';
import { createConnectedList, setUpCrmServer } from '../crm/crmSupport.js';
import {
  buildProfile,
  checkProfile,
  listInboxCalls,
  pairBrowser,
  pushProfile,
} from '../support/extension.js';

const server = await setUpCrmServer();

const PERSON = {
  firstName: 'Rosalind',
  lastName: 'Abernathy',
  employer: 'Abernathy & Cole',
  occupation: 'Architect',
  phones: [{ phoneNumber: '7735550171', deviceType: 'Cell' }],
  contributions: [{ amount: 1500, dateReceived: '2031-03-04T00:00:00Z' }],
};

/** Returns a paired team whose NGP 8 account has `PERSON`, and a `profile` with that name and id. */
async function createConnectedTeam() {
  const team = await createConnectedList(server);
  const { vanId } = team.fake.addPerson(team.apiKey, PERSON);
  const externalRef = { system: 'ngp8', externalId: String(vanId) };
  const profile = buildProfile({ firstName: 'Rosalind', lastName: 'Abernathy', externalRef });
  return { ...team, profile, browser: await pairBrowser(server, team.staff) };
}

async function pushAndGetContact({ browser, staff, profile }, fields) {
  await pushProfile(browser, { ...profile, ...fields });
  return (await listInboxCalls(staff))[0].contact;
}

it('fills in the phones, details and giving history from the id', async () => {
  expect(await pushAndGetContact(await createConnectedTeam(), { phones: [] })).toMatchObject({
    phones: [{ label: 'Mobile', e164: '+17735550171' }],
    occupation: 'Architect',
    historyText: '$1,500 in March 2031',
  });
});

it("prefers the popup's value to the CRM's", async () => {
  const contact = await pushAndGetContact(await createConnectedTeam(), { employer: 'Retired' });
  expect(contact.employer).toBe('Retired');
});

it('stores neither the details nor the id if the CRM has another name', async () => {
  const team = await createConnectedTeam();
  expect(await pushAndGetContact(team, { firstName: 'Walter' })).toMatchObject({
    phones: team.profile.phones,
    employer: null,
    historyText: null,
    externalRefs: [],
  });
});

it("adds the page's details while the CRM fails", async () => {
  const team = await createConnectedTeam();
  team.fake.injectFault(team.apiKey, { request: 'GET .*/people/', status: 500 });
  expect(await pushAndGetContact(team)).toMatchObject({
    historyText: null,
    externalRefs: [team.profile.externalRef],
  });
});

it('reports that the CRM has a number for a profile without one', async () => {
  const { browser, profile } = await createConnectedTeam();
  expect(await checkProfile(browser, { ...profile, phones: [] })).toMatchObject({
    hasPhone: true,
    hasCrmDetails: true,
  });
});

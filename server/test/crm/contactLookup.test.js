import { expect, it } from 'vitest';
import { lookUpCrmContact } from '../../src/modules/integrations/contactLookup.js';
import { createTeam } from '../support/factories.js';
import { createConnectedList, setUpCrmServer } from './crmSupport.js';

const server = await setUpCrmServer();

const lookUp = (campaign, externalId, system = 'ngp8') =>
  lookUpCrmContact({ ...server.context, campaign }, { system, externalId: String(externalId) });

async function createPerson() {
  const list = await createConnectedList(server);
  const { vanId } = list.fake.addPerson(list.apiKey, {
    firstName: 'Ruth',
    lastName: 'Adler',
    employer: 'Adler Design',
    emails: [{ email: 'ruth@example.com' }],
    addresses: [{ city: 'Evanston', stateOrProvince: 'IL' }],
    phones: [
      { phoneNumber: '3125550178', phoneType: 'Work' },
      { phoneNumber: '3125550100', deviceType: 'Fax' },
      { phoneNumber: '3125550142', deviceType: 'Cell', isPreferred: true },
    ],
    contributions: [
      { amount: 25.5, dateReceived: '2029-11-01T00:00:00Z' },
      { amount: 2000, dateReceived: '2031-03-14T00:00:00Z' },
    ],
  });
  return { ...list, vanId };
}

it("returns a person's details and giving history", async () => {
  const { campaign, vanId } = await createPerson();
  expect(await lookUp(campaign, vanId)).toEqual({
    firstName: 'Ruth',
    lastName: 'Adler',
    phones: [
      { label: 'Mobile', e164: '+13125550142' },
      { label: 'Work', e164: '+13125550178' },
    ],
    email: 'ruth@example.com',
    employer: 'Adler Design',
    occupation: null,
    city: 'Evanston',
    state: 'IL',
    historyText: '$2,000 in March 2031\n$25.50 in November 2029',
  });
});

it('omits the history if the key may not read contributions', async () => {
  const { campaign, vanId, fake, apiKey } = await createPerson();
  fake.injectFault(apiKey, { request: 'contributions', status: 403 });
  expect(await lookUp(campaign, vanId)).toMatchObject({ firstName: 'Ruth', historyText: null });
});

it.each([401, 403, 502])('returns null if the CRM answers %i', async (status) => {
  const { campaign, vanId, fake, apiKey } = await createPerson();
  fake.injectFault(apiKey, { request: 'GET /people', status });
  expect(await lookUp(campaign, vanId)).toBeNull();
});

it.each(['1', '../apiKeyProfiles'])('returns null for the unknown id %s', async (externalId) => {
  expect(await lookUp((await createPerson()).campaign, externalId)).toBeNull();
});

it('returns null for a campaign that is not connected', async () => {
  const { vanId } = await createPerson();
  expect(await lookUp((await createTeam(server)).campaign, vanId)).toBeNull();
});

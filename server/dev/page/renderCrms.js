import { html } from 'hono/html';
import { createTestKey } from '../crm/createFakeCrm.js';
import { DEMO_CRM_ACCOUNT_ID } from '../demo/insertSyncHistory.js';

const MAX_PERSON_COUNT = 8;
const CRM_NAMES = { ngp8: 'NGP 8', ngp7: 'NGP 7', campaigndeputy: 'Campaign Deputy' };

function findValidKey(fake) {
  let keyNumber = 1;
  while (!fake.isKeyValid(createTestKey(DEMO_CRM_ACCOUNT_ID, keyNumber))) keyNumber += 1;
  return createTestKey(DEMO_CRM_ACCOUNT_ID, keyNumber);
}

function renderPerson(person, { lists = [] }) {
  const { name, firstName, lastName, canvassResponses = [], suppressions = [], notes = [] } = person;
  const labels = [
    ...canvassResponses.map((response) => response.name),
    ...suppressions.map(() => 'Do not call'),
    ...lists
      .filter(({ members }) => members.some(({ personId }) => personId === person.id))
      .map((list) => list.name),
  ];
  const recordText = [
    `Id ${person.vanId ?? person.contactId ?? person.id}`,
    ...notes.map(({ text }) => text),
  ];
  return html`<details>
    <summary>
      <strong>${name?.givenName ?? firstName} ${name?.familyName ?? lastName}</strong>
      <span>${labels.join(' · ')}</span>
    </summary>
    <pre>${recordText.join('\n\n')}</pre>
  </details>`;
}

function renderCrm([system, fake]) {
  const apiKey = findValidKey(fake);
  const account = fake.getAccount(apiKey);
  const newestPeople = system === 'campaigndeputy' ? account.people : account.people.toReversed();
  const people = newestPeople.slice(0, MAX_PERSON_COUNT).map((person) => renderPerson(person, account));
  return html`<section id="crm-${system}">
    <h2>${CRM_NAMES[system]}</h2>
    <p>
      Test key <code class="selectable">${apiKey}</code>${system === 'ngp8' && ', with any application name'}
    </p>
    <div class="buttons">
      <button data-method="DELETE" data-path="/dev/crm/${system}/keys/${apiKey}">Revoke this key</button>
    </div>
    ${people.length > 0 ? people : html`<p class="row">Connect with this key and save a result. It appears here.</p>`}
  </section>`;
}

/** Returns one /dev section per fake CRM, with the demo account's current key and records. */
export function renderCrms({ crmFakes }) {
  return Object.entries(crmFakes).map(renderCrm);
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseProfilePage } from '../profile/parseProfilePage';
import { parseVanId } from '../profile/parseVanId';
import { splitName } from '../profile/splitName';

const PROFILE_URL = 'https://crm.example/ContactsDetails.aspx?VanID=EID101E5F5A';

function parseHtml(html, url = PROFILE_URL) {
  return parseProfilePage(new DOMParser().parseFromString(html, 'text/html'), url);
}

function parseFixture(name, url) {
  return parseHtml(
    readFileSync(path.join(__dirname, `../../e2e/fixtures/profiles/${name}.html`), 'utf8'),
    url,
  );
}

describe('parseProfilePage', () => {
  it('reads panels of tables, without the fax and the support links', () => {
    expect(parseFixture('contactDetails')).toEqual({
      system: 'ngp8',
      externalId: '100000001',
      firstName: 'Rosalind',
      lastName: 'Abernathy',
      phones: [
        { label: 'Mobile', number: '(312) 555-0171' },
        { label: 'Work', number: '(312) 555-0172 x14' },
      ],
      email: 'rosalind@example.com',
      employer: 'Abernathy & Cole',
      isDoNotCall: false,
    });
  });

  it("reads a call script, without the designated contact's number", () => {
    expect(parseFixture('callScript', 'https://crm.example/ContactDetailScript')).toMatchObject({
      externalId: '100000214',
      firstName: 'Tobias',
      lastName: 'van Leeuwen',
      phones: [{ label: 'Phone', number: '+17735550181' }],
      email: 'tobias@example.com',
      employer: 'Northbank Millwork',
    });
  });

  it('reads a definition list on an NGP 7 host', () => {
    expect(parseFixture('definitionList', 'https://www2.myngp.com/Contact')).toMatchObject({
      system: 'ngp7',
      externalId: '48213',
      firstName: 'Inés',
      lastName: 'Quintero',
      phones: [{ label: 'Home', number: '708.555.0191' }],
      email: 'ines+giving@example.com',
      employer: 'Oak Park Schools',
    });
  });

  it('reads a table of labeled rows that has no phone', () => {
    expect(parseFixture('withoutPhone', 'https://crm.example/Person')).toMatchObject({
      externalId: '100000377',
      firstName: 'Mary Beth',
      phones: [],
    });
  });

  it('returns null for a list of contacts', () => {
    expect(parseFixture('searchResults', 'https://crm.example/MyList.aspx')).toBeNull();
  });

  it('returns null for a page with a phone link and no CRM id', () => {
    expect(parseHtml('<h1>Lou Pizza</h1><a href="tel:3125550100">Order</a>', 'https://a.example')).toBeNull();
  });

  it('lists a number once, with its most specific label', () => {
    const html = '<dl><dt>Preferred Phone<dd>1-312-555-0142<dt>Cell Phone<dd>(312) 555-0142</dl>';
    expect(parseHtml(html).phones).toEqual([{ label: 'Mobile', number: '1-312-555-0142' }]);
  });

  it.each([
    ['<input id="a" type="checkbox" checked><label for="a">Do Not Call</label>', true],
    ['<dl><dt>Suppressions<dd>Do Not Mail, Do Not Call</dl>', true],
    ['<dl><dt>No Call<dd>Yes</dl>', true],
    ['<dl><dt>Do Not Call<dd>No</dl>', false],
    ['<label><input type="radio">Do Not Call</label>', false],
  ])('reads the do-not-call mark in %s as %s', (html, expectedValue) => {
    expect(parseHtml(html).isDoNotCall).toBe(expectedValue);
  });
});

it.each([
  ['EID101E5F5A', '100000001'],
  ['100000001', '100000001'],
  ['EID101E5F5B', ''],
  ['unknown', ''],
])('parseVanId converts %j to %j', (text, expectedId) => {
  expect(parseVanId(text)).toBe(expectedId);
});

it.each([
  ['Walter J. Pruitt, Jr.', 'Walter', 'Pruitt'],
  ['Pruitt Jr., Walter', 'Walter', 'Pruitt'],
  ['Ms. Ana de la Cruz', 'Ana', 'de la Cruz'],
  ['Robert (Bob) Smith-Ito - 61 M', 'Robert', 'Smith-Ito'],
  ['Cher', 'Cher', ''],
])('splitName splits %j', (text, firstName, lastName) => {
  expect(splitName(text)).toEqual({ firstName, lastName });
});

import { randomBytes } from 'node:crypto';
import { createFakeCrm, readBasicAuthorization } from './createFakeCrm.js';

function createErrorResponse(status) {
  return Response.json(
    { errors: [{ code: 'INVALID_PARAMETER', text: `Refused with ${status}` }] },
    { status },
  );
}

function readKey(request) {
  const [userName, password] = readBasicAuthorization(request);
  return userName === 'apiuser' ? password : request.header('apiKey');
}

function insertContact(account, fields) {
  const contact = { contactId: `VN${randomBytes(4).toString('hex').toUpperCase()}A`, ...fields };
  account.people.push(contact);
  return contact;
}

function listAddresses({ emails = [], phones = [] }) {
  return [...emails.map(({ address }) => address), ...phones.map(({ number }) => number)];
}

function isMatch(contact, fields) {
  if (contact.firstName !== fields.firstName || contact.lastName !== fields.lastName) return false;
  return listAddresses(contact).some((address) => listAddresses(fields).includes(address));
}

/** Returns a fake of the NGP API v2. */
export function createFakeNgp7() {
  const crm = createFakeCrm({ readKey, createAccount: () => ({ people: [] }), createErrorResponse });
  crm.app.get('/designations', ({ json }) => json([{ designationId: '2', name: 'Primary' }]));
  crm.app.post('/contacts/findOrCreate', async ({ req, get, json, redirect }) => {
    const fields = await req.json();
    if (fields.contactId) return redirect(`/contacts/${fields.contactId}`, 301);
    if (fields.type !== 'INDIVIDUAL' || !fields.firstName || !fields.lastName)
      return createErrorResponse(400);
    if (/\d/.test(fields.firstName)) {
      return json([{ code: 'INVALID_PARAMETER', text: 'First name may not contain numbers' }], 400);
    }
    const match = get('account').people.find((contact) => isMatch(contact, fields));
    return match ? json(Object.assign(match, fields)) : json(insertContact(get('account'), fields), 201);
  });
  return { ...crm, addPerson: (apiKey, fields) => insertContact(crm.getAccount(apiKey), fields) };
}

/** The API has no known route for results, notes or do-not-call, so only the contact is sent. */
export async function sendToNgp7(context, { client, contact, knownId, storeExternalId }) {
  if (!knownId) await storeExternalId(await client.findOrCreateContact(contact));
  return 'awaiting_export';
}

import { requireSuccess } from '../support/factories.js';

export const BASIC_HEADER = 'First Name,Last Name,Phone';

/** Uploads `content` (text, bytes or an array of lines) as `member` and returns the response. */
export function postImport(member, content, { fileName = 'donors.csv', ...fields } = {}) {
  const form = new FormData();
  form.set('file', new File([Array.isArray(content) ? content.join('\n') : content], fileName));
  for (const [name, value] of Object.entries(fields)) {
    form.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return member.post(`/campaigns/${member.campaignId}/imports`, form);
}

/** Like `postImport`, but returns the ImportBatch and throws if the file is refused. */
export async function importFile(member, content, fields) {
  return requireSuccess(await postImport(member, content, fields));
}

export async function listContacts(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/contacts?limit=500`)).items;
}

export async function listCalls(member) {
  return requireSuccess(await member.get(`/campaigns/${member.campaignId}/calls?limit=500`)).items;
}

/** Imports Miriam Okafor with the further columns `cellsByHeader`. Returns the batch and her call, if any. */
export async function importRow(member, cellsByHeader) {
  const row = { 'First Name': 'Miriam', 'Last Name': 'Okafor', Phone: '312-555-0142', ...cellsByHeader };
  const cells = Object.values(row).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  const batch = await importFile(member, [Object.keys(row).join(), cells.join()]);
  const [call] = await listCalls(member);
  return { batch, call, contact: call?.contact };
}

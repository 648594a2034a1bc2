import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { requiresUnicode } from '../../src/modules/texts/composition.js';
import { createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const getPath = (member, id) => `/campaigns/${member.campaignId}/text-templates${id ? `/${id}` : ''}`;
const listTemplates = async (member) => (await member.get(getPath(member))).body.items;

it('gives concurrent first readers one set of GSM-7 defaults', async () => {
  const { principal, staff } = await createTeam(server);
  const [first, second] = await Promise.all([listTemplates(principal), listTemplates(staff)]);
  expect(second).toEqual(first);
  expect(first.filter(({ body }) => !requiresUnicode(body))).toHaveLength(5);
});

it('does not restore deleted defaults', async () => {
  const { staff } = await createTeam(server);
  for (const { id } of await listTemplates(staff)) await staff.delete(getPath(staff, id));
  expect(await listTemplates(staff)).toEqual([]);
});

it('replaces a template that is saved again', async () => {
  const { staff } = await createTeam(server);
  const id = randomUUID();
  await staff.put(getPath(staff, id), { name: 'Lunch', body: 'One' });
  await staff.put(getPath(staff, id), { name: 'Lunch', body: 'Two' });
  expect((await listTemplates(staff)).slice(5)).toEqual([
    { id, name: 'Lunch', body: 'Two', purpose: 'general' },
  ]);
});

it('refuses an unknown merge field', async () => {
  const { staff } = await createTeam(server);
  const { body } = await staff.put(getPath(staff, randomUUID()), { name: 'Lunch', body: 'Hi {nickname}' });
  expect(body.error.fields).toEqual({ body: 'unknown_merge_field' });
});

it("does not replace another campaign's template", async () => {
  const [{ id }] = await listTemplates((await createTeam(server)).staff);
  const { staff } = await createTeam(server);
  expect((await staff.put(getPath(staff, id), { name: 'Lunch', body: 'Hello' })).status).toBe(404);
});

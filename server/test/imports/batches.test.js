import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { importBatches } from '../../src/db/schema/imports.js';
import { createCall, createSession, createTeam, putResult, requireSuccess } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { BASIC_HEADER, importFile, importRow, listCalls, listContacts, postImport } from './importHelpers.js';

const server = setUpTestServer();
let owner, principal, staff;

beforeEach(async () => {
  ({ owner, principal, staff } = await createTeam(server));
});

const FIRST_NAMES = ['Zoe', 'Ada', 'Noor', 'Ben', 'Ines', 'Carl', 'Wen', 'Dara', 'Omar', 'Eli'];
const LINES = [BASIC_HEADER, ...FIRST_NAMES.map((name, index) => `${name},Voss,312-555-011${index}`)];

function listBatches() {
  return server.database.select().from(importBatches).where(eq(importBatches.campaignId, staff.campaignId));
}

describe('an import', () => {
  it('reports 8 imported and 2 errors with their row numbers when 2 of 10 rows have no phone', async () => {
    const batch = await importFile(staff, LINES.with(3, 'Noor,Voss,').with(8, 'Dara,Voss,'));

    expect(batch).toMatchObject({
      rowsTotal: 10,
      rowsOk: 8,
      skippedCount: 2,
      errors: [{ row: 4 }, { row: 9 }],
    });
    expect(await listContacts(staff)).toHaveLength(8);
  });

  it('creates pending unassigned calls and returns their ids in file order', async () => {
    const { callIds } = await importFile(staff, LINES);

    expect(await listCalls(staff)).toMatchObject(
      FIRST_NAMES.map((firstName, index) => ({
        id: callIds[index],
        status: 'pending',
        source: 'csv',
        sessionId: null,
        contact: { firstName },
      })),
    );
  });

  it("gives the calls to the session's principal", async () => {
    const session = await createSession(staff);

    await importFile(staff, LINES.slice(0, 2), { sessionId: session.id });

    expect(await listCalls(principal)).toMatchObject([{ sessionId: session.id, principalId: principal.id }]);
  });

  it('stores the batch', async () => {
    const { id, errors } = await importFile(staff, [...LINES, 'Tobias,Renner,'], { fileName: 'spring.csv' });

    expect(await listBatches()).toMatchObject([
      { id, errors, fileName: 'spring.csv', rowsTotal: 11, rowsOk: 10, userId: staff.id },
    ]);
  });

  it('drops a NUL character from the file name', async () => {
    expect((await importFile(staff, LINES, { fileName: 'spr\0ing.csv' })).fileName).toBe('spring.csv');
  });
});

describe('a dry run', () => {
  it('returns the first 5 rows and the counts of new, updated and skipped rows', async () => {
    await importFile(staff, LINES.slice(0, 2));

    const batch = await importFile(staff, LINES.with(3, 'Noor,Voss,'), { dryRun: true });

    expect(batch).toMatchObject({ id: null, newCount: 8, updatedCount: 1, skippedCount: 1, callIds: [] });
    expect(batch.previewRows.map((row) => row.action)).toEqual(['updated', 'new', 'skipped', 'new', 'new']);
  });

  it('stores nothing', async () => {
    await importFile(staff, LINES, { dryRun: true });

    expect([await listContacts(staff), await listBatches()]).toEqual([[], []]);
  });
});

describe.each(['a session', 'no session'])('the same file again, in %s', (target) => {
  let fields;

  beforeEach(async () => {
    fields = target === 'a session' ? { sessionId: (await createSession(staff)).id } : {};
  });

  it('adds no contact and no call', async () => {
    const { callIds } = await importFile(staff, LINES, fields);

    const batch = await importFile(staff, LINES, fields);

    expect(batch).toMatchObject({ newCount: 0, updatedCount: 10, callIds });
    expect(await listCalls(staff)).toHaveLength(10);
  });

  it('adds each person once when both uploads run at the same time', async () => {
    const batches = await Promise.all([importFile(staff, LINES, fields), importFile(owner, LINES, fields)]);

    expect(batches[0].callIds).toEqual(batches[1].callIds);
    expect(await listCalls(staff)).toHaveLength(10);
  });

  it('applies a changed ask and prep notes', async () => {
    const header = `${BASIC_HEADER},Ask,Notes`;
    await importFile(staff, [header, `${LINES[1]},500,Golf`], fields);

    await importFile(staff, [header, `${LINES[1]},750,Parks`], fields);

    expect(await listCalls(staff)).toMatchObject([{ askCents: 75_000, prepNotes: 'Parks' }]);
  });

  it('does not queue someone whose call has a result', async () => {
    const { callIds } = await importFile(staff, LINES, fields);
    requireSuccess(await putResult(staff, { id: callIds[0] }, { outcome: 'declined' }));

    const batch = await importFile(staff, LINES, fields);

    expect(batch).toMatchObject({
      callIds: callIds.slice(1),
      warnings: [{ row: 2, code: 'already_called' }],
    });
    expect(await listCalls(staff)).toHaveLength(10);
  });
});

describe('a contact with other calls', () => {
  const contact = { phones: [{ e164: '+13125550142' }] };

  it('gets a call in a second session', async () => {
    await importFile(staff, LINES, { sessionId: (await createSession(staff)).id });

    await importFile(staff, LINES, { sessionId: (await createSession(staff)).id });

    expect(await listCalls(staff)).toHaveLength(20);
  });

  it('gets a call although an earlier one was logged by hand', async () => {
    requireSuccess(await putResult(staff, await createCall(staff, { contact }), { outcome: 'declined' }));

    expect((await importRow(staff, {})).batch.callIds).toHaveLength(1);
  });

  it('is not offered before a scheduled callback', async () => {
    const result = { outcome: 'callback', callbackAt: '2031-06-20T19:00:00.000Z' };
    requireSuccess(await putResult(staff, await createCall(staff, { contact }), result));

    const { batch } = await importRow(staff, {});

    expect(batch).toMatchObject({ callIds: [], warnings: [{ code: 'callback_scheduled' }] });
  });

  it('keeps results that are saved during an import', async () => {
    const { callIds } = await importFile(staff, LINES);
    const changedLines = [
      `${BASIC_HEADER},Ask,City`,
      ...LINES.slice(1).map((line) => `${line},500,Evanston`),
    ];

    const responses = await Promise.all([
      postImport(staff, changedLines),
      ...callIds.map((id) => putResult(staff, { id }, { outcome: 'declined' })),
    ]);

    expect(responses.filter((response) => response.status !== 200)).toEqual([]);
    expect((await listCalls(staff)).map((call) => call.status)).toEqual(callIds.map(() => 'completed'));
  });
});

describe('live events', () => {
  function waitForEvent() {
    return new Promise((resolve) => {
      server.context.liveEvents.on(
        'event',
        (event) => event.campaignId === staff.campaignId && resolve(event),
      );
    });
  }

  it('tells only staff about new unassigned calls', async () => {
    const [event] = await Promise.all([waitForEvent(), importFile(staff, LINES)]);

    expect(event).toEqual({ type: 'calls.changed', campaignId: staff.campaignId, principalIds: [] });
  });

  it('tells every principal when a stored contact changes', async () => {
    await Promise.all([waitForEvent(), importRow(staff, {})]);

    const [event] = await Promise.all([waitForEvent(), importRow(staff, { City: 'Evanston' })]);

    expect(event).toEqual({ type: 'calls.changed', campaignId: staff.campaignId });
  });
});

describe('access', () => {
  it('forbids a principal', async () => {
    expect((await postImport(principal, LINES)).status).toBe(403);
  });

  it('requires a signed-in user', async () => {
    expect((await postImport({ ...server.anonymous, campaignId: staff.campaignId }, LINES)).status).toBe(401);
  });

  it("answers 404 for another campaign's staff", async () => {
    const otherTeam = await createTeam(server);

    expect((await postImport({ ...otherTeam.staff, campaignId: staff.campaignId }, LINES)).status).toBe(404);
  });

  it.each([true, false])("answers 404 for another campaign's session, with dryRun %s", async (dryRun) => {
    const session = await createSession((await createTeam(server)).staff);

    expect((await postImport(staff, LINES, { sessionId: session.id, dryRun })).status).toBe(404);
    expect(await listContacts(staff)).toEqual([]);
  });

  it('answers 422 for a form without a file', async () => {
    const form = new FormData();
    form.set('dryRun', 'true');

    const { status, body } = await staff.post(`/campaigns/${staff.campaignId}/imports`, form);

    expect([status, body.error.fields]).toEqual([422, { file: 'invalid' }]);
  });
});

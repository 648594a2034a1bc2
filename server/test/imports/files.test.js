import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/constants.js';
import { createTeam } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';
import { BASIC_HEADER, importFile, listCalls, listContacts, postImport } from './importHelpers.js';

const server = setUpTestServer();
let staff;

beforeEach(async () => {
  ({ staff } = await createTeam(server));
});

const LINES = [
  'First Name,Last Name,Phone,Ask',
  'José,Muñoz,312-555-0142,1000',
  'Zoë,Lindqvist,312-555-0143,250',
];
const TEXT = LINES.join('\n');
const encodeUtf16 = (text) => Buffer.from(`\uFEFF${text}`, 'utf16le');

function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => {
    const areaCode = 201 + Math.floor(index / 100);
    return `Donor,Number ${index},${areaCode}-555-01${String(index % 100).padStart(2, '0')}`;
  });
}

describe('file formats', () => {
  it.each([
    ['commas', TEXT],
    ['semicolons', TEXT.replaceAll(',', ';')],
    ['tabs', TEXT.replaceAll(',', '\t')],
    ['CRLF', LINES.join('\r\n')],
    ['mixed line endings', `${LINES[0]}\r\n${LINES[1]}\r${LINES[2]}\n`],
    ['empty rows', `\n${LINES.join('\n\n,,,\n')}\n\n`],
    ['a title above the header', `Spring donors, by city\nExported 6/1/2031\n\n${TEXT}`],
    ['a title with commas above semicolons', `Donors, friends, family\n${TEXT.replaceAll(',', ';')}`],
    ['a sep= line', `sep=;\n${TEXT.replaceAll(',', ';')}`],
    ['a repeated header row', [LINES[0], LINES[1], LINES[0], LINES[2]]],
    ['trailing delimiters', [LINES[0], `${LINES[1]},`, `${LINES[2]},`]],
    ['a UTF-8 BOM', `\uFEFF${TEXT}`],
    ['UTF-16 LE with a BOM', encodeUtf16(TEXT.replaceAll(',', '\t'))],
    ['UTF-16 BE with a BOM', encodeUtf16(TEXT).swap16()],
  ])('reads a file with %s', async (_, content) => {
    const batch = await importFile(staff, content);

    expect(batch).toMatchObject({ rowsTotal: 2, rowsOk: 2, errors: [], warnings: [] });
    expect(await listCalls(staff)).toMatchObject([
      {
        askCents: 100_000,
        contact: { firstName: 'José', lastName: 'Muñoz', phones: [{ e164: '+13125550142' }] },
      },
      { askCents: 25_000, contact: { firstName: 'Zoë', lastName: 'Lindqvist' } },
    ]);
  });

  it('keeps a quoted line break in its cell', async () => {
    await importFile(
      staff,
      `${BASIC_HEADER},Notes\r\nMiriam,Okafor,312-555-0142,"Met in May\r\nLikes ""parks"""`,
    );

    expect(await listCalls(staff)).toMatchObject([{ prepNotes: 'Met in May\nLikes "parks"' }]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const batch = await importFile(staff, [
      'Spring donors',
      '',
      `${BASIC_HEADER},Notes`,
      'Miriam,Okafor,312-555-0142,"one\ntwo\nthree"',
      '',
      'Tobias,Renner,,',
    ]);

    expect(batch.errors).toMatchObject([{ row: 6, name: 'Tobias Renner' }]);
  });

  it('imports the first row of a file without a header', async () => {
    const batch = await importFile(staff, LINES.slice(1), { mapping: ['firstName', 'lastName', 'phone'] });

    expect(batch.rowsOk).toBe(2);
    expect(batch.columns[0].header).toBe('Column 1');
  });

  it.each(['Miriam,Okafor,312-555-0142,$1,000,', 'Miriam,Okafor,312-555-0142,500,golf, parks'])(
    'skips the row %s, whose unquoted comma shifts its cells',
    async (line) => {
      const batch = await importFile(staff, [`${BASIC_HEADER},Ask,Notes`, line]);

      expect(batch.errors).toMatchObject([{ row: 2, code: 'extra_cells' }]);
    },
  );
});

describe('refused files', () => {
  it.each([
    ['Windows-1252 text', Buffer.from(TEXT, 'latin1'), 'invalid_encoding'],
    ['UTF-16 without a BOM', Buffer.from(BASIC_HEADER, 'utf16le'), 'invalid_encoding'],
    ['truncated UTF-16', encodeUtf16(TEXT).subarray(0, -1), 'invalid_encoding'],
    ['a NUL byte', TEXT.replace('José', 'Jo\0sé'), 'invalid_encoding'],
    ['an .xlsx', Buffer.from('504b030414000600080000002100b5553023f4000000', 'hex'), 'invalid_encoding'],
    ['an HTML table', '<html><table><tr><td>Miriam</td></tr></table></html>', 'not_csv'],
  ])('refuses %s and says how to save it', async (_, content, code) => {
    const { status, body } = await postImport(staff, content);

    expect(status).toBe(422);
    expect(body.error).toMatchObject({ code, message: expect.stringContaining('Save it as CSV UTF-8') });
  });

  it.each(['', '\n\n', BASIC_HEADER])('refuses the file %j, which has no rows', async (content) => {
    expect((await postImport(staff, content)).body.error.code).toBe('no_rows');
  });

  it('refuses an unclosed quote and names its row', async () => {
    const { body } = await postImport(staff, [
      ...LINES,
      '"Tobias,Renner,312-555-0144,',
      'Ada,Voss,312-555-0145,',
    ]);

    expect(body.error).toMatchObject({ code: 'invalid_quotes', details: { row: 4 } });
    expect(await listContacts(staff)).toEqual([]);
  });
});

describe('limits', () => {
  it('imports 5,000 rows', async () => {
    const batch = await importFile(staff, ['Spring donors', BASIC_HEADER, ...createRows(5000), '']);

    expect(batch).toMatchObject({ rowsTotal: 5000, newCount: 5000 });
  });

  it('refuses 5,001 rows with the limit and the row count', async () => {
    const { status, body } = await postImport(staff, [BASIC_HEADER, ...createRows(5001)]);

    expect(status).toBe(422);
    expect(body.error).toMatchObject({
      code: 'too_many_rows',
      details: { maxRowCount: 5000, rowCount: 5001 },
    });
  });

  it('imports a file of exactly 5 MB', async () => {
    const content = Buffer.alloc(LIMITS.maxImportByteCount, ' ');
    content.write(TEXT);

    expect((await importFile(staff, content)).rowsOk).toBe(2);
  });

  it.each([1, 1_000_000])('refuses a file %i bytes over 5 MB with the limit and its size', async (excess) => {
    const byteCount = LIMITS.maxImportByteCount + excess;

    const { status, body } = await postImport(staff, Buffer.alloc(byteCount, 'a'));

    expect(status).toBe(413);
    expect(body.error.details.maxByteCount).toBe(LIMITS.maxImportByteCount);
    expect(body.error.details.byteCount).toBeCloseTo(byteCount, -3);
  });

  it('refuses more than 500 columns', async () => {
    const { body } = await postImport(staff, [BASIC_HEADER + ',x'.repeat(498), LINES[1]]);

    expect(body.error).toMatchObject({ code: 'too_many_columns', details: { columnCount: 501 } });
  });
});

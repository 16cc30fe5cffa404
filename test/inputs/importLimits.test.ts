import fc from 'fast-check';

import { IS_FULL_SIZE } from '../support/proofSize';

import { MEGABYTE, registerCappedServer } from './cappedServer';
import {
  buildCsv,
  buildWorkbook,
  createDamagedWorkbookArbitrary,
  readSheetXml,
  replaceSheetXml,
  setArchiveEntry,
  VALID_TABLES,
} from './importFiles';
import { getRunParameters } from './runParameters';

const server = registerCappedServer();

const ROW_BUILDERS = {
  roster: (index: number) => [`N${index}`, 'Mia', 'Faber', '6C1', ''],
  menus: (index: number) => [new Date(Date.UTC(2030, 0, index)).toISOString().slice(0, 10), 'Soup', '', '', '4', '8'],
};

// Both importers share one reader, so the quick run checks one.
const KINDS = IS_FULL_SIZE ? (['roster', 'menus'] as const) : (['roster'] as const);

describe.each(KINDS)('a %s file', (kind) => {
  const validTable = VALID_TABLES[kind];
  const header = validTable[0]!;

  function sendFile(file: Buffer, apply = false) {
    return server.sendFields(server.managerToken, `POST /${kind}/import`, { file, apply, numbering: 'eu' });
  }

  /** The problem codes with which applying `file` is refused. */
  async function listRefusalCodes(file: Buffer) {
    const stateBefore = server.readState();
    const { status, body } = await sendFile(file, true);
    expect(status).toBe(422);
    expect(server.readState()).toEqual(stateBefore);
    return body.problems.map(({ code }: { code: string }) => code);
  }

  function buildTable(rowCount: number) {
    return [header, ...Array.from({ length: rowCount }, (_row, index) => ROW_BUILDERS[kind](index))];
  }

  /** Pads an entry that is never parsed, because the worker's own limits give the same problem code. */
  async function buildPaddedWorkbook(paddingByteCount: number) {
    const workbook = await buildWorkbook(validTable);
    return setArchiveEntry(workbook, 'padding.xml', Buffer.alloc(paddingByteCount, ' '));
  }

  test('is limited to 5 MB', async () => {
    const file = Buffer.alloc(5 * MEGABYTE + 1, '\n');
    buildCsv(buildTable(30)).copy(file);

    expect((await sendFile(file)).status).toBe(413);
    expect((await sendFile(file.subarray(0, -1))).status).toBe(200);
  });

  test('is limited to 20,000 rows', async () => {
    expect(await listRefusalCodes(buildCsv(buildTable(20_001)))).toEqual(['too_many_rows']);
    expect((await sendFile(buildCsv(buildTable(20_000)))).body.rows.length).toBe(20_000);
  });

  test('that unpacks to more than 50 MB is refused', async () => {
    expect(await listRefusalCodes(await buildPaddedWorkbook(50 * MEGABYTE))).toEqual(['file_too_large']);
    expect((await sendFile(await buildPaddedWorkbook(MEGABYTE))).body.problems).toEqual([]);
  });

  test('that is a damaged workbook gets a preview', async () => {
    await fc.assert(
      fc.asyncProperty(createDamagedWorkbookArbitrary(await buildWorkbook(validTable)), async (file) => {
        expect((await sendFile(file)).status).toBe(200);
      }),
      getRunParameters({ quick: 10, full: 40 }),
    );
  });

  test('with a long header does not get it repeated in every problem', async () => {
    const longHeader = header.with(0, `${header[0]} (${'x'.repeat(90_000)})`);
    const rowsWithoutFirstCell = Array(200).fill(validTable[1]!.with(0, ''));

    const { body, text } = await sendFile(buildCsv([longHeader, ...rowsWithoutFirstCell]));

    expect(body.problems.length).toBe(200);
    expect(text.length).toBeLessThan(200 * 1000);
  });
});

test('a small workbook with a cell in the last row and column is refused', async () => {
  const workbook = await buildWorkbook(VALID_TABLES.roster);
  const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const sheetXml = readSheetXml(workbook).toString().replace('</sheetData>', `${lastRow}</sheetData>`);
  const file = replaceSheetXml(workbook, Buffer.from(sheetXml));

  const reply = await server.sendFields(server.managerToken, 'POST /roster/import', { file, apply: true });

  expect(reply.status).toBe(422);
});

test.each([
  ['column', 'r="B2"', 'r="ZZZZZZ2"'],
  ['row', 'r="3"', 'r="4000000000"'],
])('a workbook with an impossible %s reference is unreadable', async (_axis, reference, invalidReference) => {
  const workbook = await buildWorkbook(VALID_TABLES.roster);
  const sheetXml = readSheetXml(workbook).toString().replace(reference, invalidReference);
  const file = replaceSheetXml(workbook, Buffer.from(sheetXml));

  const { body } = await server.sendFields(server.managerToken, 'POST /roster/import', { file });

  expect(body.problems).toMatchObject([{ code: 'unreadable_file' }]);
});

import fc from 'fast-check';

import { encodeRequest, getEndpoint } from '../access/requestEncoding';
import { startScenario, type Scenario } from '../access/scenario';

import { sendCheckedRequest } from './checkedRequest';
import { buildWorkbook, createFileArbitrary, VALID_TABLES } from './importFiles';
import { getRunParameters } from './runParameters';

let scenario: Scenario;
beforeAll(async () => {
  scenario = await startScenario();
});
afterAll(() => scenario.school.stop());

describe.each(['roster', 'menus'] as const)('the %s importer', (kind) => {
  const requestName = `POST /${kind}/import`;

  function sendFile(file: Buffer, apply: boolean) {
    return sendCheckedRequest(scenario, 'manager', encodeRequest(requestName, { file, apply, numbering: 'eu' }));
  }

  async function assertForEveryFile(checkFile: (file: Buffer) => Promise<void>) {
    await fc.assert(
      fc.asyncProperty(createFileArbitrary(VALID_TABLES[kind]), async (source) => {
        scenario.restoreState();
        await checkFile(Buffer.isBuffer(source) ? source : await buildWorkbook(source.workbookTable));
      }),
      getRunParameters({ quick: 30, full: 200 }),
    );
  }

  test('previews any file and changes nothing', async () => {
    const outputSchema = getEndpoint(requestName).output as Exclude<ReturnType<typeof getEndpoint>['output'], string>;

    await assertForEveryFile(async (file) => {
      const stateBefore = scenario.school.readState();

      const preview = await sendFile(file, false);

      expect(outputSchema.safeParse(preview.body).error).toBeUndefined();
      expect(preview.body.rows.length + preview.body.problems.length).toBeGreaterThan(0);
      expect(scenario.school.readState()).toEqual(stateBefore);
    });
  });

  test('applies a file exactly when its preview has no problems', async () => {
    const statuses = new Set<number>();

    await assertForEveryFile(async (file) => {
      const preview = await sendFile(file, false);

      const { status } = await sendFile(file, true);

      expect(status).toBe(preview.body.problems.length === 0 ? 200 : 422);
      statuses.add(status);
    });

    expect([...statuses].sort()).toEqual([200, 422]);
  });

  test('changes nothing when a file is applied again', async () => {
    await assertForEveryFile(async (file) => {
      await sendFile(file, true);
      const stateBefore = scenario.school.readState();

      await sendFile(file, true);

      expect(scenario.school.readState()).toEqual(stateBefore);
    });
  });
});

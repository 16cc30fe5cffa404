import { existsSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { buildForm, createApiClient, requireOk } from '../support/apiClient';
import { createInstallation, type Installation } from '../support/installation';
import { waitUntil } from '../support/processes';
import { extractCode, PASSWORD } from '../support/school';

const MANAGER_EMAIL = 'claudine@school.test';
const TEACHER_EMAIL = 'marc@school.test';

let installation: Installation;
beforeEach(async () => (installation = await createInstallation()));
afterEach(() => installation.remove());

async function readCode(email: string) {
  return extractCode(await waitUntil(() => installation.inbox.listMail(email)[0]?.text));
}

async function openSession(path: string, email: string, code?: string) {
  const { token, profile } = await requireOk(
    createApiClient(installation.url).post(path, { email, code, password: PASSWORD }),
  );
  return { ...createApiClient(installation.url, token), id: profile.id, token };
}

async function createManager() {
  await installation.runAdmin(['invite-manager', MANAGER_EMAIL, 'Claudine', 'Thill']);
  return openSession('/auth/invitation', MANAGER_EMAIL, await readCode(MANAGER_EMAIL));
}

async function createTeacher() {
  await createApiClient(installation.url).post('/auth/signup', {
    email: TEACHER_EMAIL,
    password: PASSWORD,
    role: 'staff',
    firstName: 'Marc',
    lastName: 'Hoffmann',
    language: 'de',
  });
  return openSession('/auth/verify', TEACHER_EMAIL, await readCode(TEACHER_EMAIL));
}

it('does not start with wrong settings, and names them all', async () => {
  await expect(installation.startServer({ MAIL_FROM: '', PAYMENT_TERMINAL_ID: '1' })).rejects.toThrow(
    /exited with 1[^]*MAIL_FROM[^]*PAYMENT_TERMINAL_ID/,
  );
});

it("sends mail by SMTP as text and HTML in the recipient's language", async () => {
  await installation.startServer();
  await createTeacher();
  expect(installation.inbox.listMail(TEACHER_EMAIL)).toMatchObject([
    {
      subject: 'Ihr Forschett-Code',
      text: expect.stringContaining('Geben Sie'),
      html: expect.stringContaining('<html lang="de">'),
    },
  ]);
});

it('logs each request with its id, and no secret or message text', async () => {
  const server = await installation.startServer();
  const teacher = await createTeacher();
  const reply = await teacher.post('/support/messages', buildForm({ text: 'Private words' }));
  await server.stop();

  expect(server.getOutput()).toContain(`"requestId":"${reply.headers.get('X-Request-Id')}"`);
  expect(server.getOutput()).not.toMatch(
    new RegExp(
      [PASSWORD, teacher.token, `\\b${await readCode(TEACHER_EMAIL)}\\b`, 'Private words', TEACHER_EMAIL].join('|'),
    ),
  );
});

it('finishes a request in flight on SIGTERM', async () => {
  const server = await installation.startServer();
  const teacher = await createTeacher();
  installation.provider.setInterceptor((_request, _response, next) => {
    void server.stop();
    setTimeout(next, 300);
  });

  expect((await teacher.post('/topups', { amountCents: 1000, method: 'card' })).status).toBe(200);
  expect(await server.exitCode).toBe(0);
});

it('test-mail sends a mail', async () => {
  expect((await installation.runAdmin(['test-mail', MANAGER_EMAIL])).exitCode).toBe(0);
  expect(installation.inbox.listMail(MANAGER_EMAIL)).toHaveLength(1);
});

it('test-payments names an offered method that the terminal lacks', async () => {
  installation.provider.state.terminalMethods = ['VISA', 'WERO'];
  expect(await installation.runAdmin(['test-payments'])).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/has: card, wero[^]*lists payconiq/),
  });
});

it('test-payments reports wrong credentials', async () => {
  expect(await installation.runAdmin(['test-payments'], { PAYMENT_API_PASSWORD: 'wrong' })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('AUTHENTICATION_FAILED'),
  });
});

describe('backups', () => {
  it('are taken by the running server into BACKUP_DIR', async () => {
    const overrides = { BACKUP_DIR: join(installation.directory, 'other-disk') };
    await installation.startServer(overrides);
    await expect(
      waitUntil(async () => (await installation.runAdmin(['restore'], overrides)).output.includes('other-disk has 1')),
    ).resolves.toBe(true);
  });

  it('taken under traffic restore into an empty directory with the same data and no session', async () => {
    const server = await installation.startServer();
    const [manager, teacher] = [await createManager(), await createTeacher()];
    const photo = await sharp({ create: { width: 9, height: 9, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { photoUrl } = (await teacher.post('/support/messages', buildForm({ photo }))).body.message;
    const storedPhoto = (await teacher.get(photoUrl)).bytes;
    const addCent = async () =>
      (
        await requireOk(
          manager.post(`/diners/${teacher.id}/adjustments`, { kind: 'cash', amountCents: 1, reason: 'Cash' }),
        )
      ).balanceCents;
    const exportLedger = async (client: typeof manager) =>
      (
        await client.get(
          `/reports/ledger.csv?from=${new Date().getFullYear() - 1}-01-01&to=${new Date().getFullYear() + 1}-12-31`,
        )
      ).text;
    await addCent();
    const ledgerBefore = await exportLedger(manager);

    let isBackupDone = false;
    const backup = installation.runAdmin(['backup']).finally(() => (isBackupDone = true));
    while (!isBackupDone) await addCent();
    const ledgerAfter = await exportLedger(manager);
    await server.stop();
    const overrides = { DATA_DIR: join(installation.directory, 'empty') };
    const restore = await installation.runAdmin(
      ['restore', (await backup).output.match(/written to (.*)/)![1]!],
      overrides,
    );
    await installation.startServer(overrides);

    expect(restore.output).toMatch(/Cut-off: 20\d\d-/);
    expect((await manager.get('/me')).status).toBe(401);
    const restoredManager = await openSession('/auth/signin', MANAGER_EMAIL);
    const restoredLedger = await exportLedger(restoredManager);
    expect([restoredLedger.startsWith(ledgerBefore), ledgerAfter.startsWith(restoredLedger)]).toEqual([true, true]);
    expect((await restoredManager.get(photoUrl)).bytes.equals(storedPhoto)).toBe(true);
    expect((await installation.runAdmin(['audit'], overrides)).exitCode).toBe(0);
  });

  it('keep the server from starting empty after its data directory is lost', async () => {
    const overrides = { BACKUP_DIR: join(installation.directory, 'other-disk') };
    await (await installation.startServer(overrides)).stop();
    await installation.runAdmin(['backup'], overrides);
    await expect(
      installation.startServer({ ...overrides, DATA_DIR: join(installation.directory, 'new-disk') }),
    ).rejects.toThrow('restore latest');
  });

  it('are not restored under a running server', async () => {
    await installation.startServer();
    await installation.runAdmin(['backup']);
    expect(await installation.runAdmin(['restore', 'latest'])).toEqual({
      exitCode: 1,
      output: expect.stringContaining('Stop the server'),
    });
  });

  it('keep the database that they replace', async () => {
    await (await installation.startServer()).stop();
    await installation.runAdmin(['backup']);
    const { output } = await installation.runAdmin(['restore', 'latest']);
    expect(existsSync(join(output.match(/kept in (.*)/)![1]!, 'forschett.db'))).toBe(true);
  });
});

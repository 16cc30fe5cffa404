import type { Socket } from 'node:net';

import { addMilliseconds, HOUR_MS } from '@contract/rules/calendar';

import { requireOk } from '../support/apiClient';
import { waitUntil } from '../support/processes';
import { IS_FULL_SIZE } from '../support/proofSize';

import { expectCanteenToWork } from './support/canteenVisit';
import type { SmtpFault } from './support/smtpProxy';
import { startSmtpSchool, type SmtpSchool } from './support/smtpSchool';

const refuseService: SmtpFault = (socket) => socket.end('421 Service not available\r\n');

const FAULTS: Record<string, SmtpFault> = {
  'resets connections': (socket) => socket.resetAndDestroy(),
  'closes connections without a greeting': (socket) => socket.end(),
  'closes connections after its greeting': (socket) => socket.end('220 Ready\r\n'),
  'answers 421': refuseService,
  'answers 554': (socket) => socket.end('554 No SMTP service here\r\n'),
  'answers in HTTP': (socket) => socket.write('HTTP/1.1 502 Bad Gateway\r\n\r\n'),
  // Each attempt lasts until the adapter's real timeout.
  ...(IS_FULL_SIZE && { 'never answers': () => null }),
};

let school: SmtpSchool;

beforeEach(async () => {
  school = await startSmtpSchool();
});
afterEach(() => school.stop());

/** Runs the due jobs once per hour, which is the longest gap between two attempts at a mail. */
async function advanceHours(hourCount: number) {
  for (let hour = 0; hour < hourCount; hour++) await school.setClock(addMilliseconds(school.clock.getNow(), HOUR_MS));
}

test.each(Object.entries(FAULTS))(
  'a mail server that %s shows in the Office and loses no mail',
  async (_name, fault) => {
    school.proxy.setFault(fault);
    const pupil = await expectCanteenToWork(school);
    await advanceHours(3);
    expect(await school.listMailProblems()).toEqual([
      { recipient: pupil.email, mailCount: 1, since: '2027-01-07T06:00:00.000Z' },
    ]);

    school.proxy.setFault(null);
    await advanceHours(2);

    expect(school.inbox.listMail(pupil.email)).toHaveLength(1);
    expect(await school.listMailProblems()).toEqual([]);
  },
);

test('the canteen works while a delivery waits for a slow mail server', async () => {
  const stalledSockets: Socket[] = [];
  school.proxy.setFault((socket) => stalledSockets.push(socket));
  const firstPupil = await school.createPupil();
  await firstPupil.bookDish(await school.publishDish());
  const jobs = school.app.runDueJobs();
  const stalledSocket = await waitUntil(() => stalledSockets[0]);

  const secondPupil = await expectCanteenToWork(school);

  expect(stalledSocket.readyState).toBe('open');
  school.proxy.setFault(null);
  for (const socket of stalledSockets) school.proxy.forwardConnection(socket);
  await jobs;
  expect(school.inbox.listMail(firstPupil.email)).toHaveLength(1);
  expect(school.inbox.listMail(secondPupil.email)).toHaveLength(1);
});

test('mail outlasts an outage of two days', async () => {
  school.proxy.setFault(refuseService);
  const pupil = await expectCanteenToWork(school);
  await advanceHours(48);

  school.proxy.setFault(null);
  await advanceHours(1);

  expect(school.inbox.listMail(pupil.email)).toHaveLength(1);
});

test('mail given up after an outage of four days is sent when a manager retries it', async () => {
  school.proxy.setFault(refuseService);
  const pupil = await expectCanteenToWork(school);
  await advanceHours(96);
  school.proxy.setFault(null);
  await advanceHours(1);
  expect(await school.listMailProblems()).toMatchObject([{ recipient: pupil.email }]);

  await requireOk(school.manager.post('/office/mail', { recipient: pupil.email, action: 'retry' }));
  await school.app.runDueJobs();

  expect(school.inbox.listMail(pupil.email)).toHaveLength(1);
});

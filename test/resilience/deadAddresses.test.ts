import { waitUntil } from '../support/processes';
import { TODAY, type Pupil } from '../support/school';

import { createPupils } from './support/fixtures';
import { startSmtpSchool, type SmtpSchool } from './support/smtpSchool';

const DEAD_ADDRESS = 'nobody@school.test';
/** More than one delivery batch. */
const OTHER_PUPIL_COUNT = 12;

let school: SmtpSchool;
let dish: { id: string };
/** The SMTP session of each attempt at DEAD_ADDRESS. */
let attemptSessionIds: string[];
let closedSessionIds: string[];

/** The mail server answers RCPT TO for DEAD_ADDRESS with `responseCode`, or never if that is null. */
async function queueMailToDeadAddress(responseCode: number | null) {
  attemptSessionIds = [];
  closedSessionIds = [];
  school = await startSmtpSchool({
    onRcptTo({ address }, session, callback) {
      if (address !== DEAD_ADDRESS) return callback();
      attemptSessionIds.push(session.id);
      if (responseCode) callback(Object.assign(new Error('Mailbox unavailable'), { responseCode }));
    },
    onClose: (session) => closedSessionIds.push(session.id),
  });
  dish = await school.publishDish();
  const pupil = await school.createPupil({ email: DEAD_ADDRESS });
  await pupil.bookDish(dish);
}

async function queueOtherMail() {
  const pupils = await createPupils(school, OTHER_PUPIL_COUNT);
  for (const pupil of pupils) await pupil.bookDish(dish);
  return pupils;
}

function countReceivedMail(pupils: Pupil[]) {
  return pupils.flatMap((pupil) => school.inbox.listMail(pupil.email)).length;
}

async function runThreeDeliveryRounds() {
  for (const time of ['07:00:00', '07:10:00', '07:20:00']) await school.setTime(TODAY, time);
}

afterEach(() => school.stop());

test.each([450, 550])('an address refused with %i does not block other mail', async (responseCode) => {
  await queueMailToDeadAddress(responseCode);
  const pupils = await queueOtherMail();

  await school.app.runDueJobs();

  expect(attemptSessionIds).toHaveLength(1);
  expect(countReceivedMail(pupils)).toBe(OTHER_PUPIL_COUNT);
});

test('an address that gets no answer does not block other mail', async () => {
  await queueMailToDeadAddress(null);
  school.app.startJobs();
  const stalledSessionId = await waitUntil(() => attemptSessionIds[0]);

  const pupils = await queueOtherMail();
  await waitUntil(() => countReceivedMail(pupils) === OTHER_PUPIL_COUNT);

  expect(closedSessionIds).not.toContain(stalledSessionId);
});

test.each([
  { responseCode: 450, expectedAttemptCount: 3 },
  { responseCode: 550, expectedAttemptCount: 1 },
])(
  'an address refused with $responseCode shows in the Office after $expectedAttemptCount attempt(s)',
  async ({ responseCode, expectedAttemptCount }) => {
    await queueMailToDeadAddress(responseCode);

    await runThreeDeliveryRounds();

    expect(attemptSessionIds).toHaveLength(expectedAttemptCount);
    expect(await school.listMailProblems()).toMatchObject([{ recipient: DEAD_ADDRESS, mailCount: 1 }]);
  },
);

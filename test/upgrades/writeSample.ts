import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { readMigrations } from '../../server/db/open';
import { buildForm, requireOk } from '../support/apiClient';
import { NEXT_WEEK, PASSWORD, startSchool, TODAY, TOMORROW } from '../support/school';

// Stores a database of the current format with a row in every table. Run it once per new format.

async function writeSample() {
  const school = await startSchool();
  const { manager, anonymous } = school;
  const pupil = await school.createPupil({ balanceCents: 500 });
  const parent = await school.createGuardian([pupil], { email: 'anne@home.test', password: PASSWORD });
  school.provider.state.behavior.outcome = 'succeed';

  await fetch(
    (
      await requireOk(
        parent.post('/topups', { dinerId: pupil.id, amountCents: 1000, method: 'card' }, crypto.randomUUID()),
      )
    ).checkoutUrl,
  );
  const dish = await school.publishDish(TODAY);
  await requireOk(pupil.post(`/bookings/${(await pupil.bookDish(dish)).id}/cancel`));
  await requireOk(manager.post('/counter/scan', { code: (await pupil.bookDish(dish)).reference }));
  await pupil.bookDish(await school.publishDish(TOMORROW));
  await requireOk(manager.post('/till/sales', { cardNumber: pupil.cardNumber, amountCents: 150 }));
  await school.publishDish(NEXT_WEEK[0], { allergens: ['nuts'] });
  await requireOk(
    parent.patch(`/diners/${pupil.id}/preferences`, {
      allergens: ['nuts'],
      standingWeekdays: [1],
      dailyCafeteriaCapCents: 300,
    }),
  );
  await requireOk(parent.put('/alerts/missedMeal', { enabled: false }));
  await requireOk(parent.post('/support/messages', buildForm({ text: 'Moien' })));
  await requireOk(manager.post(`/menus/${NEXT_WEEK[1]}/close`, { className: '5C2', reason: 'Trip' }));
  await requireOk(manager.post('/holidays', { name: 'Carnival', from: '2027-02-08', to: '2027-02-12' }));
  await requireOk(manager.post(`/diners/${pupil.id}/free-meals`, { from: '2027-03-01', to: '2027-03-31' }));
  await requireOk(manager.post(`/diners/${pupil.id}/link-codes`));
  await school.setTime(TOMORROW, '16:00');

  const newcomer = { firstName: 'Mia', lastName: 'Klein', password: PASSWORD };
  await requireOk(anonymous.post('/auth/signup', { ...newcomer, email: 'mia@home.test', role: 'staff' }));
  await requireOk(manager.post('/team/invitations', { ...newcomer, email: 'mia@school.test', role: 'counter' }));
  await requireOk(anonymous.post('/auth/forgot', { email: parent.email }));

  writeFileSync(
    join(__dirname, `format-${readMigrations().length}.db.gz`),
    gzipSync(school.db.connection.serialize()),
    { flag: 'wx' },
  );
  await school.stop();
}

void writeSample();

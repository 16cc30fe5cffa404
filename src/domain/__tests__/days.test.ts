import { buildDinerDay, estimateMealCount, findHolidayEnd, listSchoolDates } from '../days';

const NOW = '2027-01-07T08:00:00.000Z';
const DINER: any = { role: 'student', className: '5C2', allergies: [], freeMealPeriods: [], upcomingBookings: [] };

function buildMenus(date: string, dish = {}): any {
  const options = [
    { id: 'dish', priceCents: 450, capacity: 9, bookedCount: 0, allergens: [], closureReason: null, ...dish },
  ];
  return { days: [{ date, published: true, serviceOpen: true, classClosures: [], options }], holidays: [] };
}

it('lists seven weekdays, plus a weekend day with a published menu', () => {
  expect(listSchoolDates('2027-01-07', buildMenus('2027-01-09')).map((date) => date.slice(8))).toEqual([
    '07',
    '08',
    '09',
    '11',
    '12',
    '13',
    '14',
  ]);
});

it.each([
  ['2027-01-07', '2027-01-07', {}, 'deadlinePassed'],
  ['2027-01-08', '2027-01-08', {}, 'open'],
  ['2027-01-08', '2027-01-08', { bookedCount: 9 }, 'soldOut'],
  ['2027-01-14', '2027-01-08', {}, 'noService'],
  ['2027-01-15', '2027-01-08', {}, 'notYetOpen'],
])('%s with a menu on %s and the dish %j is %s', (date, menuDate, dish, state) => {
  expect(buildDinerDay(date, buildMenus(menuDate, dish), DINER, NOW).state).toBe(state);
});

it.each([
  [450, 4],
  [0, null],
])('20 euros at a price of %i cents cover %s meals', (priceCents, mealCount) => {
  expect(
    estimateMealCount(2000, [buildDinerDay('2027-01-08', buildMenus('2027-01-08', { priceCents }), DINER, NOW)]),
  ).toBe(mealCount);
});

it('ends a holiday after the weekend and any holiday that adjoins it', () => {
  const holidays = [
    { id: 'a', name: 'Easter', from: '2027-03-22', to: '2027-03-26' },
    { id: 'b', name: 'Easter Monday', from: '2027-03-29', to: '2027-03-29' },
  ];
  expect(findHolidayEnd('2027-03-23', holidays)).toEqual({ name: 'Easter', returnDate: '2027-03-30' });
});

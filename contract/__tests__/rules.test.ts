import { FORMATTERS } from '../formatting';
import { getWindowState } from '../rules/bookingWindow';
import { addMonths, getMonthRange, getWeekStart } from '../rules/calendar';
import { parseEuroAmount } from '../rules/prices';
import { getDeadline, getInstantRange, getLastFinishedServiceDate, getSchoolDate } from '../rules/schoolTime';

describe('school time', () => {
  it.each([
    ['2027-01-07T22:59:59.999Z', '2027-01-07'],
    ['2027-01-07T23:30:00.000Z', '2027-01-08'],
    ['2027-07-07T22:00:00.000Z', '2027-07-08'],
  ])('%s falls on %s', (instant, date) => {
    expect(getSchoolDate(instant)).toBe(date);
  });

  it.each([
    ['2027-03-27', '07:30'],
    ['2027-03-28', '06:30'],
    ['2027-10-30', '06:30'],
    ['2027-10-31', '07:30'],
  ])('the deadline of %s is at %s UTC', (date, utcTime) => {
    expect(getDeadline(date)).toBe(`${date}T${utcTime}:00.000Z`);
  });

  it('the day on which summer time ends has 25 hours', () => {
    expect(getInstantRange({ from: '2027-10-31', to: '2027-10-31' })).toEqual({
      start: '2027-10-30T22:00:00.000Z',
      end: '2027-10-31T23:00:00.000Z',
    });
  });

  it.each([
    ['2027-07-07T12:59:59.999Z', '2027-07-06'],
    ['2027-07-07T13:00:00.000Z', '2027-07-07'],
  ])('at %s the last finished service is that of %s', (instant, date) => {
    expect(getLastFinishedServiceDate(instant)).toBe(date);
  });
});

it.each([
  ['2027-03-21T22:59:59.999Z', 'notYetOpen'],
  ['2027-03-21T23:00:00.000Z', 'open'],
  ['2027-03-29T06:29:59.999Z', 'open'],
  ['2027-03-29T06:30:00.000Z', 'deadlinePassed'],
])('across the clock change, at %s the window for 29 March is %s', (now, state) => {
  expect(getWindowState('2027-03-29', now)).toBe(state);
});

describe('the calendar', () => {
  it('counts a Sunday to the week before', () => expect(getWeekStart('2027-01-03')).toBe('2026-12-28'));
  it('steps months across a year', () => expect(addMonths('2027-01', -1)).toBe('2026-12'));
  it('knows leap years', () => expect(getMonthRange('2028-02').to).toBe('2028-02-29'));
});

describe('parseEuroAmount', () => {
  it.each([
    ['2,9', 290],
    ['4.5', 450],
    ['4,50 €', 450],
    ['€ 4', 400],
    [',5', 50],
    ['0', 0],
    ['1.15', 115],
    ['4,50\u00a0EUR', 450],
  ])('reads "%s" as %i cents', (text, cents) => {
    expect(parseEuroAmount(text)).toBe(cents);
  });

  it.each(['', ',', '1.234', '-4', '4,5,0', '1e2', 'four'])('refuses "%s"', (text) => {
    expect(parseEuroAmount(text)).toBeNull();
  });
});

it.each([
  ['en', '€4.50', 'Friday 8 January'],
  ['fr', '4,50\u00a0€', 'vendredi 8 janvier'],
  ['de', '4,50\u00a0€', 'Freitag, 8. Januar'],
] as const)('%s has its own money and date formats', (language, money, date) => {
  expect([FORMATTERS[language].formatMoney(450), FORMATTERS[language].formatDate('2027-01-08', 'long')]).toEqual([
    money,
    date,
  ]);
});

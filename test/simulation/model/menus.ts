import { countSeatsTaken, releaseBooking, requireOnMenu } from './bookings';
import {
  isInPeriod,
  PredictedRefusal,
  type Booking,
  type Dish,
  type DishFields,
  type MenuDay,
  type Model,
  type Period,
} from './state';

export type MenuEdit = {
  published: boolean;
  serviceOpen: boolean;
  revision?: number;
  /** An option without `dish` is new. */
  options: { dish?: Dish; fields: DishFields }[];
};

/** A dish, a class or, with neither, the whole day. */
export type ClosureScope = { day: MenuDay; dish?: Dish; className?: string };

/** A date that was never saved is an empty draft at revision 0. */
export function getDay(model: Model, date: string) {
  const day: MenuDay = model.daysByDate.get(date) ?? {
    date,
    revision: 0,
    published: false,
    serviceOpen: true,
    closedClasses: new Set(),
    dishes: [],
    bookings: [],
  };
  model.daysByDate.set(date, day);
  return day;
}

export function saveMenuDay(day: MenuDay, { published, serviceOpen, revision = day.revision, options }: MenuEdit) {
  const namesDeletedDish = options.some(({ dish }) => dish && !day.dishes.includes(dish));
  if (revision !== day.revision || namesDeletedDish) throw new PredictedRefusal('menu_changed');
  if (published && options.some(({ fields }) => !fields.allergens)) throw new PredictedRefusal('allergens_undeclared');
  const endsService = (day.published && !published) || (day.serviceOpen && !serviceOpen);
  for (const dish of day.dishes) {
    const edited = options.find((option) => option.dish === dish);
    const remainingCapacity = edited && !endsService ? edited.fields.capacity : 0;
    if (remainingCapacity < countSeatsTaken(dish)) throw new PredictedRefusal('has_bookings');
  }

  day.published = published;
  day.serviceOpen = serviceOpen;
  day.revision += 1;
  day.dishes = options.map(({ dish, fields }) => Object.assign(dish ?? { id: '', day, isClosed: false }, fields));
  const savedOptions = day.dishes.map((dish) => ({ capacity: dish.capacity, bookedCount: countSeatsTaken(dish) }));
  return { day: { published, serviceOpen, revision: day.revision, options: savedOptions } };
}

function isUnserved({ status }: Booking) {
  return status === 'booked' || status === 'missed';
}

function sumRefunds(bookings: Booking[]) {
  const refundedCents = bookings.reduce((sum, booking) => sum + booking.priceCents, 0);
  return { refundedCount: bookings.length, refundedCents };
}

function setClosed({ day, dish, className }: ClosureScope, isClosed: boolean) {
  if (dish) {
    requireOnMenu(dish);
    dish.isClosed = isClosed;
  } else if (!className) day.serviceOpen = !isClosed;
  else if (isClosed) day.closedClasses.add(className);
  else day.closedClasses.delete(className);
  day.revision += 1;
}

export function closeService(model: Model, scope: ClosureScope) {
  setClosed(scope, true);
  const bookings = scope.day.bookings
    .filter(isUnserved)
    .filter((booking) => !scope.dish || booking.dish === scope.dish)
    .filter((booking) => !scope.className || booking.diner.className === scope.className);
  bookings.forEach(releaseBooking);
  if (bookings.length > 0) model.recordEvent('closure refunded');
  return sumRefunds(bookings);
}

export function reopenService(scope: ClosureScope) {
  setClosed(scope, false);
  return {};
}

export function createHoliday(model: Model, holiday: Period, refundBookings: boolean) {
  const bookings = model.bookings.filter((booking) => isUnserved(booking) && isInPeriod(booking.date, holiday));
  if (bookings.length > 0 && !refundBookings) throw new PredictedRefusal('has_bookings', sumRefunds(bookings));
  model.holidays.push(holiday);
  bookings.forEach(releaseBooking);
  if (bookings.length > 0) model.recordEvent('holiday refunded');
  return sumRefunds(bookings);
}

export function removeHoliday(model: Model, holiday: Period) {
  if (!model.holidays.includes(holiday)) throw new PredictedRefusal('not_found');
  model.holidays = model.holidays.filter((other) => other !== holiday);
  return {};
}

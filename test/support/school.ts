import { pino } from 'pino';

import { startDevServer, type DevServerOptions } from '../../dev/devServer';
import { createTestPerson } from '../../dev/people';

import { createApiClient, requireOk } from './apiClient';

/** A Thursday. */
export const TODAY = '2027-01-07';
export const TOMORROW = '2027-01-08';
export const NEXT_WEEK = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'] as const;
export const PASSWORD = 'correct horse';
export const DEFAULT_DISH = {
  name: 'Baked salmon',
  description: 'With dill',
  allergens: ['fish'],
  priceCents: 450,
  capacity: 50,
};

type PersonFields = Partial<Parameters<typeof createTestPerson>[1]>;

/** The real server on an empty database, at 07:00 on TODAY, with one manager. */
export async function startSchool(options: DevServerOptions = {}) {
  const server = await startDevServer({
    now: `${TODAY}T07:00:00+01:00`,
    ...options,
    overrides: { logger: pino({ enabled: false }), ...options.overrides },
  });
  let serialNumber = 0;

  async function createUser(fields: PersonFields = {}) {
    const person = await createTestPerson(server.app.services, { role: 'student', ...fields });
    const client = createApiClient(server.url, person.token);
    return {
      ...person,
      ...client,
      getBalance: async (dinerId = person.id) =>
        (await requireOk(client.get(`/wallet?dinerId=${dinerId}`))).balanceCents,
      bookDish: async (dish: { id: string }, extraFields = {}) =>
        (await requireOk(client.post('/bookings', { dishOptionId: dish.id, ...extraFields }))).booking,
      listBookings: async (dinerId = person.id) =>
        (await requireOk(client.get(`/bookings?dinerId=${dinerId}`))).bookings,
      listMailSubjects: async () => (await server.readMail(person.email)).map((mail) => mail.subject),
    };
  }

  const manager = await createUser({ role: 'manager', firstName: 'Claudine', lastName: 'Thill' });

  async function publishMenu(date: string, dishes: object[]) {
    const options = dishes.map((dish) => ({ ...DEFAULT_DISH, ...dish }));
    return (await requireOk(manager.put(`/menus/${date}`, { published: true, serviceOpen: true, options }))).day
      .options;
  }

  /** A pupil on the roster, with a login, a card and 20 euros. */
  async function createPupil(fields: PersonFields = {}) {
    const serial = ++serialNumber;
    const cardNumber = String(4_000_000_000 + serial);
    const pupil = await createUser({
      firstName: 'Léa',
      lastName: 'Weber',
      className: '5C2',
      studentNumber: `S${serial}`,
      balanceCents: 2000,
      ...fields,
    });
    const { card } = await requireOk(manager.post(`/diners/${pupil.id}/cards`, { cardNumber }));
    return { ...pupil, cardNumber, cardId: card.id as string };
  }

  async function createGuardian(children: { id: string; studentNumber: string | null }[], fields: PersonFields = {}) {
    const guardian = await createUser({ role: 'parent', firstName: 'Anne', lastName: 'Weber', ...fields });
    for (const { id, studentNumber } of children) {
      const { linkCode } = await requireOk(manager.post(`/diners/${id}/link-codes`));
      await requireOk(guardian.post('/children/link', { studentNumber, linkCode }));
    }
    return guardian;
  }

  return {
    ...server,
    db: server.app.services.db,
    anonymous: createApiClient(server.url),
    manager,
    createUser,
    createPupil,
    createGuardian,
    publishMenu,
    publishDish: async (date = TOMORROW, dish = {}) => (await publishMenu(date, [dish]))[0],
    /** Sets Luxembourg's winter time and runs the due jobs. */
    setTime: (date: string, time: string) => server.setClock(`${date}T${time}+01:00`),
    readMailedCode: async (email: string) => extractCode((await server.readMail(email)).at(-1)?.text),
  };
}

export function extractCode(mailText = '') {
  return /^(\d{6}|\w{4}-\w{4}-\w{4})$/m.exec(mailText)?.[0] ?? '';
}

export type School = Awaited<ReturnType<typeof startSchool>>;
export type User = School['manager'];
export type Pupil = Awaited<ReturnType<School['createPupil']>>;

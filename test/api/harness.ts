import { startSchool, type School } from '../support/school';

/** A fresh school for each test of the file that imports this. */
export const school = {} as School;

beforeEach(async () => Object.assign(school, await startSchool()));
afterEach(() => school.stop());

export async function getCode(request: Promise<{ body: { code?: string } }>) {
  return (await request).body.code;
}

export function repeatRequest<Result>(count: number, sendRequest: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => sendRequest(index)));
}

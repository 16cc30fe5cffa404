import fc from 'fast-check';

import * as vocabulary from '@contract/vocabulary';

import type { Scenario } from '../access/scenario';
import { NEXT_WEEK, TODAY, TOMORROW } from '../support/school';

const UNICODE_TEXTS = ['\0', 'a\0b', '\ud800', 'a\udfff', '\u202eabc', '\u200b', '\u0301', '\ufeff', 'İß', 'ﷺ', '٣'];
const SYNTAX_TEXTS = ['', ' ', '\r\n', '%', '_', '\\', "'", '"', '../..', '=1+1', '<b>', '$&', '{{a}}', "' OR 1=1 --"];
const PROPERTY_NAMES = ['__proto__', 'constructor', 'toString', 'length'];
const LONG_TEXTS = [20, 32, 80, 120, 200, 1000, 1001].flatMap((length) =>
  ['x', '\ud800', 'ﷺ', '😀', 'a '].map((unit) => unit.repeat(length).slice(0, length)),
);

const ODD_TEXTS = [...UNICODE_TEXTS, ...SYNTAX_TEXTS, ...PROPERTY_NAMES, ...LONG_TEXTS];
export const EDGE_INTEGERS = [0, 1, -1, 7, 8, 450, 1000, 10_000, 20_000, 1_000_000, -1_000_000, 2 ** 31, 2 ** 53 - 1];
export const EDGE_DATES = [
  ...[TODAY, TOMORROW, ...NEXT_WEEK],
  ...['2027-01-06', '2027-01-09', '2027-03-28', '2027-10-31', '2028-02-29', '2000-01-01', '2099-12-31'],
];
const MALFORMED_DATES = ['2027-02-30', '2027-13-01', '0000-00-00', '9999-12-31', '2027-1-7', '2027-01-07T00:00Z'];
const KEYWORDS = ['true', 'false', 'eu', 'app', 'menus', 'claim', 'retry', 'left', 'withoutLogin', 'closureRequested'];

export const textArbitrary = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
);

/** Values of any type, including `undefined` for an absent field. */
export const anyValueArbitrary = fc.oneof(
  fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], 0.5, 1e308, { toString: 1 }, ...MALFORMED_DATES),
  fc.constantFrom(...EDGE_INTEGERS),
  fc.jsonValue({ maxDepth: 3 }),
  textArbitrary,
);

/** The id of every record in the scenario, whatever its kind, and two that name nothing. */
export function listKnownIds({ people, records }: Scenario): string[] {
  const ids = Object.values({ ...people, ...records }).map((record) => record.id);
  const unknownIds = ['00000000-0000-0000-0000-000000000000', people.owner.id.toUpperCase()];
  return [...ids, people.owner.cardId, people.sibling.cardId, ...unknownIds];
}

/** Values that some field's schema accepts. */
export function listPlausibleValues(scenario: Scenario): unknown[] {
  const { people, records, codes } = scenario;
  return [
    ...listKnownIds(scenario),
    ...[people.owner.email, people.manager.email, codes.invitation.email, codes.signUp.email],
    ...[people.owner.cardNumber, people.sibling.cardNumber, people.sibling.studentNumber, people.sibling.className],
    ...[codes.claimCode, codes.linkCode, records.flaggedBooking.reference, records.servedBooking.reference],
    ...Object.values(vocabulary).flat(),
    ...[null, true, false, [], vocabulary.ALLERGENS, ['fish', 'fish'], [1, 1], [1, 2, 3, 4, 5, 6, 7], '2099-12'],
    ...[...KEYWORDS, ...ODD_TEXTS, ...EDGE_INTEGERS, ...EDGE_DATES],
  ];
}

/** `original` with up to three ranges overwritten, deleted or inserted, or cut short. */
export function createCorruptionArbitrary(original: Buffer): fc.Arbitrary<Buffer> {
  const editArbitrary = fc.record({
    offset: fc.nat(original.length),
    deletedCount: fc.constantFrom(0, 1, 4, original.length, 'asInserted' as const, 'asInserted' as const),
    inserted: fc.uint8Array({ maxLength: 4 }),
  });
  return fc.array(editArbitrary, { minLength: 1, maxLength: 3 }).map((edits) => {
    let bytes = original;
    for (const { offset, deletedCount, inserted } of edits) {
      const endOffset = offset + (deletedCount === 'asInserted' ? inserted.length : deletedCount);
      bytes = Buffer.concat([bytes.subarray(0, offset), inserted, bytes.subarray(endOffset)]);
    }
    return bytes;
  });
}

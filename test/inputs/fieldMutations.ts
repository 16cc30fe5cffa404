import fc from 'fast-check';
import type { z } from 'zod';

import { getEndpoint, type Fields } from '../access/requestEncoding';
import type { Scenario } from '../access/scenario';
import { buildValidRequests } from '../access/validRequests';

import {
  anyValueArbitrary,
  createCorruptionArbitrary,
  EDGE_DATES,
  EDGE_INTEGERS,
  listKnownIds,
  listPlausibleValues,
  textArbitrary,
} from './values';

/** `value` with one leaf replaced, or with an array's elements repeated. */
function createNestedMutationArbitrary(value: unknown, knownIds: string[]): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return fc.constantFrom(...EDGE_INTEGERS);
  if (typeof value === 'string') return knownIds.includes(value) ? fc.constantFrom(...knownIds) : textArbitrary;

  const childMutations = Object.entries(value as object).map(([key, child]) =>
    createNestedMutationArbitrary(child, knownIds).map((mutatedChild) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...(value as object) }, { [key]: mutatedChild }),
    ),
  );
  return fc.oneof(...childMutations, ...(Array.isArray(value) ? [fc.constant([...value, ...value])] : []));
}

/** Mostly values that `schema` accepts, so that the operation behind it runs. */
function createFieldValueArbitrary(scenario: Scenario, schema: z.ZodType | undefined, validValue: unknown) {
  if (Buffer.isBuffer(validValue)) return fc.oneof(anyValueArbitrary, createCorruptionArbitrary(validValue));

  const choices = [{ weight: 1, arbitrary: anyValueArbitrary }];
  const acceptedValues = listPlausibleValues(scenario).filter((value) => schema?.safeParse(value).success);
  if (acceptedValues.length > 0) choices.push({ weight: 3, arbitrary: fc.constantFrom(...acceptedValues) });
  if (Array.isArray(validValue)) {
    choices.push({ weight: 6, arbitrary: createNestedMutationArbitrary(validValue, listKnownIds(scenario)) });
  }
  return fc.oneof(...choices);
}

/** The named valid request with one or two fields replaced, added or removed. */
export function createMutatedFieldsArbitrary(scenario: Scenario, requestName: string): fc.Arbitrary<Fields> {
  const validFields = buildValidRequests(scenario)[requestName]!;
  const { shape } = getEndpoint(requestName).input as z.ZodObject<Record<string, z.ZodType>>;
  const fieldNames = [...Object.keys({ ...shape, ...validFields }), 'unknownField'];

  const mutations: fc.Arbitrary<Fields>[] = fieldNames.map((name) =>
    createFieldValueArbitrary(scenario, shape[name], validFields[name]).map((value) => ({ [name]: value })),
  );
  // Moving one end of a range to a distant date would only exceed the range limit.
  if ('from' in shape) mutations.push(fc.constantFrom(...EDGE_DATES).map((date) => ({ from: date, to: date })));

  return fc
    .array(fc.oneof(...mutations), { minLength: 1, maxLength: 2 })
    .map((changes) => Object.assign({ ...validFields }, ...changes));
}

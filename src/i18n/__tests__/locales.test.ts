import { IMPORT_PROBLEMS } from '@contract/models/imports';
import { REFUSALS } from '@contract/refusals';

import de from '../locales/de.json';
import en from '../locales/en.json';
import fr from '../locales/fr.json';

function flattenMessages(group: object, prefix = ''): [string, string][] {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages: object) {
  return Object.fromEntries(flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}/g))]));
}

it.each([
  ['French', fr],
  ['German', de],
])('%s has the keys and placeholders of English', (_language, messages) => {
  expect(listPlaceholders(messages)).toEqual(listPlaceholders(en));
});

it('has no empty message', () => {
  expect(
    [en, fr, de].flatMap((messages) => flattenMessages(messages)).filter(([, text]) => text.trim() === ''),
  ).toEqual([]);
});

it('words every refusal and import problem', () => {
  expect(Object.keys(en.refusals).sort()).toEqual(Object.keys(REFUSALS).sort());
  expect(Object.keys(en.importProblems).sort()).toEqual(Object.keys(IMPORT_PROBLEMS).sort());
});

it('never calls a dish safe', () => {
  expect(flattenMessages(en).filter(([, text]) => /\bsafe/i.test(text))).toEqual([]);
});

import { en } from './en';
import { ru } from './ru';
import { i18n, selectLanguage, t } from '.';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(value: object | string, key = ''): [string, string][] {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => listEntries(child, key === '' ? name : `${key}.${name}`));
}

/** Maps each key, without its plural suffix, to the sorted distinct values that `listValues` finds in its forms. */
function collectByKey(resources: object, listValues: (key: string, text: string) => string[]) {
  const valuesByKey: Record<string, string[]> = {};
  for (const [key, text] of listEntries(resources)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    valuesByKey[baseKey] = [...new Set([...(valuesByKey[baseKey] ?? []), ...listValues(key, text)])].sort();
  }
  return valuesByKey;
}

test('English and Russian have the same keys, with the same placeholders', () => {
  const listPlaceholders = (_key: string, text: string) => text.match(/{{.+?}}/g) ?? [];

  expect(collectByKey(ru, listPlaceholders)).toEqual(collectByKey(en, listPlaceholders));
});

test.each([
  ['en', en],
  ['ru', ru],
])('each plural in "%s" has exactly the forms that whole numbers take', (language, resources) => {
  const formsByKey = collectByKey(resources, (key) => key.match(PLURAL_SUFFIX)?.slice(1) ?? []);
  const plurals = Object.entries(formsByKey).filter(([, forms]) => forms.length > 0);

  const expectedPlurals = plurals.map(([key]) => {
    const rules = new Intl.PluralRules(language, { type: key.endsWith('_ordinal') ? 'ordinal' : 'cardinal' });
    return [key, [...new Set(Array.from({ length: 100 }, (_, count) => rules.select(count)))].sort()];
  });
  expect(plurals).toEqual(expectedPlurals);
});

test('each Russian "one" form shows the count, because it also serves 21 and 31', () => {
  expect(listEntries(ru).filter(([key, text]) => key.endsWith('_one') && !text.includes('{{count}}'))).toEqual([]);
});

test.each([
  [1, 'день'],
  [2, 'дня'],
  [5, 'дней'],
  [11, 'дней'],
  [21, 'день'],
])('%d days in Russian are "%s"', async (count, expectedWord) => {
  await i18n.changeLanguage('ru');

  expect(t('time.days', { count }).split(/\s/)).toEqual([String(count), expectedWord]);
});

test.each(['<b>A & B</b>', '$t(common.back)', '{{count}}'])('the value "%s" is inserted as it is', (name) => {
  expect(t('passes.named', { name })).toContain(name);
});

test.each([
  [['ru', 'en'], 'ru'],
  [['kk', 'ru'], 'ru'],
  [['de', null], 'en'],
])('the preferred languages %j select "%s"', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expected);
});

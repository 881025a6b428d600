import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import en from '../../translations/en.json';
import ru from '../../translations/ru.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /(_ordinal)?_(one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{\w+\}\}/g;
const LATIN_TERMS = /QR|SMS|ID|CSV|English|name@example\.ru/g;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{key: prefix + name, text: value}]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

const ENTRIES = {en: flattenTexts(en), ru: flattenTexts(ru)};

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX, '');
}

function listBaseKeys(language) {
  return [
    ...new Set(ENTRIES[language].map(({key}) => removePluralSuffix(key))),
  ].sort();
}

function listPlaceholders(language) {
  const placeholders = ENTRIES[language].flatMap(({key, text}) =>
    (text.match(PLACEHOLDER) ?? []).map(
      placeholder => `${removePluralSuffix(key)} ${placeholder}`,
    ),
  );
  return [...new Set(placeholders)].sort();
}

function readAppSource() {
  return readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
}

/** A pattern for each key literal in the source. A template's `${…}` matches one key segment. */
function listKeyPatterns() {
  const areas = Object.keys(en).join('|');
  const keyLiteral = new RegExp(
    `(?<=')(${areas})\\.[\\w.]+(?=')|(?<=\`)(${areas})\\.[^\`]+(?=\`)`,
    'g',
  );
  return [...new Set(readAppSource().match(keyLiteral))].map(
    literal => new RegExp(`^${literal.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
}

test('both languages have the same keys', () => {
  expect(listBaseKeys('ru')).toEqual(listBaseKeys('en'));
});

test('both languages have the same placeholders', () => {
  expect(listPlaceholders('ru')).toEqual(listPlaceholders('en'));
});

test.each(['en', 'ru'])('%s has every plural form of a key', language => {
  const pluralKeys = ENTRIES[language]
    .map(({key}) => key)
    .filter(key => PLURAL_SUFFIX.test(key));
  const expectedKeys = pluralKeys.flatMap(key => {
    const type = key.includes('_ordinal_') ? 'ordinal' : 'cardinal';
    return new Intl.PluralRules(language, {type})
      .resolvedOptions()
      .pluralCategories.map(category => key.replace(/[a-z]+$/, category));
  });

  expect(new Set(pluralKeys)).toEqual(new Set(expectedKeys));
});

test('a text that shows {{count}} has plural forms', () => {
  const entriesWithoutForms = ENTRIES.ru.filter(
    ({key, text}) => text.includes('{{count}}') && !PLURAL_SUFFIX.test(key),
  );

  expect(entriesWithoutForms).toEqual([]);
});

test('Russian texts have no untranslated words', () => {
  const untranslatedEntries = ENTRIES.ru.filter(({text}) =>
    /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '')),
  );

  expect(untranslatedEntries).toEqual([]);
});

test('the app uses every key', () => {
  const patterns = listKeyPatterns();
  const unusedKeys = listBaseKeys('en').filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

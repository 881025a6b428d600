import type {Language} from '@finalka/domain/common/language';
import {createInstance, type TFunction} from 'i18next';
import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';

/** Steps name controls by translation key, so that one scene serves both languages. */
export function loadTranslator(language: Language): Promise<TFunction> {
  const directory = new URL(`../../translations/${language}/`, import.meta.url);
  const translation = Object.fromEntries(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .map(fileName => [
        basename(fileName, '.json'),
        JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
      ]),
  );
  return createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
  });
}

import type {Language} from '@finalka/domain/common/language';
import {createInstance, type TFunction} from 'i18next';
import {readFileSync} from 'node:fs';

/** Steps name controls by translation key, so that one scene serves both languages. */
export function loadTranslator(language: Language): Promise<TFunction> {
  const fileUrl = new URL(
    `../../translations/${language}.json`,
    import.meta.url,
  );
  const translation = JSON.parse(readFileSync(fileUrl, 'utf8'));
  return createInstance().init({
    lng: language,
    resources: {[language]: {translation}},
  });
}

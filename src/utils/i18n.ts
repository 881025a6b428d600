import {resolveLanguage, type Language} from '@finalka/domain/common/language';
import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';

const TRANSLATION_LOADERS = {
  en: () => import('../../translations/en.json'),
  ru: () => import('../../translations/ru.json'),
};

i18next.use(initReactI18next).init({
  lng: 'ru',
  fallbackLng: false,
  resources: {},
  // React Native renders strings as text, never as markup.
  interpolation: {escapeValue: false},
});

export async function setLanguage(language: Language): Promise<void> {
  const translations = await TRANSLATION_LOADERS[language]();
  i18next.addResourceBundle(language, 'translation', translations.default);
  await i18next.changeLanguage(language);
}

export function getLanguage(): Language {
  return resolveLanguage([i18next.language]);
}

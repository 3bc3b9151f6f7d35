import { createInstance, type i18n as I18n } from 'i18next';
import { de } from './de';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  ko: { translation: ko },
};

export type Language = keyof typeof RESOURCES;

/** Returns the first supported language in `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  return (
    languageTags
      .map(languageTag => languageTag.split('-')[0])
      .find((code): code is Language => code in RESOURCES) ?? 'en'
  );
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

import type { i18n as I18n } from 'i18next';
import { createContext } from 'react';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createI18n, selectLanguage } from './i18n';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export interface Formatter extends NumberFormatter, DateFormatter {
  /** Orders text as the user's language does. */
  compareText(first: string, second: string): number;
}

export interface Localization {
  i18n: I18n;
  formatter: Formatter;
}

export const FormatterContext = createContext<Formatter | null>(null);

/**
 * Text and dates use the first supported language of `languageTags`. Numbers
 * follow the first tag, supported or not.
 */
export function createLocalization(locale: {
  languageTags: string[];
  countryCode: string;
}): Localization {
  const language = selectLanguage(locale.languageTags);
  const i18n = createI18n(language);
  const collator = new Intl.Collator(language);
  return {
    i18n,
    formatter: {
      ...createNumberFormatter(
        locale.languageTags[0],
        language,
        i18n.t('common.tooLarge'),
      ),
      ...createDateFormatter(language, locale.countryCode),
      compareText: (first, second) => collator.compare(first, second),
    },
  };
}

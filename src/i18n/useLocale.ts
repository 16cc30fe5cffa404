import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { FORMATTERS, type Formatter } from '@contract/formatting';
import type { Language } from '@contract/vocabulary';

export type Locale = Formatter & { t: TFunction; language: Language };

/** The current language's texts and formats. */
export function useLocale(): Locale {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return { ...FORMATTERS[language], t, language };
}

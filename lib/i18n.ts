import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/settings/settings';
import { en, type Translation } from '@/locales/en';
import { zhHans } from '@/locales/zh-Hans';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const TRANSLATIONS: Record<Language, Translation> = { en, 'zh-Hans': zhHans };

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

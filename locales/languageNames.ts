import { type Language, LANGUAGES } from '@/domain/settings/settings';

/** Each language is named in itself, whatever the interface language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'zh-Hans': '简体中文' };

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

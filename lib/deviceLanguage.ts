import { getLocales } from 'expo-localization';

import type { Language } from '@/domain/settings/settings';

export function getDeviceLanguage(): Language {
  return getLocales()[0].languageCode === 'zh' ? 'zh-Hans' : 'en';
}

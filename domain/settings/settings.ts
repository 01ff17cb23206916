export const LANGUAGES = ['en', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearanceSetting = (typeof APPEARANCES)[number];

export const MIN_ROUND_SIZE = 1;
export const MAX_ROUND_SIZE = 50;

export interface Settings {
  uiLanguage: Language;
  roundSize: number;
  onboardingDone: boolean;
  /** Empty means all lists. */
  lastScopeListIds: string[];
  appearance: AppearanceSetting;
  lastExportedAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: 'en',
  roundSize: 10,
  onboardingDone: false,
  lastScopeListIds: [],
  appearance: 'system',
  lastExportedAt: null,
};

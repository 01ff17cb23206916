import { SettingsContext } from '@/contexts/SettingsContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { updateSettings } from '@/db/settingsRepository';
import type { Settings } from '@/domain/settings/settings';

import { type Action, useTransaction } from './useAction';

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useUpdateSettings(): Action<Partial<Settings>> {
  return useTransaction(updateSettings);
}

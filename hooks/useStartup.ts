import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '@/contexts/AdaptersContext';
import { getSettings } from '@/db/settingsRepository';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import { startDatabase, type StartupResult } from '@/services/startupService';

import { STORED_DATA_KEY } from './useDatabaseQuery';

export interface Startup {
  /** Undefined until the first attempt ends. */
  result: StartupResult | undefined;
  /** The stored settings, or their cached copy while the database is not open. */
  settings: Settings;
  retryStartup: () => void;
}

export function useStartup(): Startup {
  const adapters = useAdapters();
  const { data: cachedSettings } = useQuery({
    queryKey: ['cachedSettings'],
    queryFn: adapters.settingsCache.readSettings,
  });
  const { data: result, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => startDatabase(adapters),
  });
  const openResult = result?.status === 'ready' ? result : undefined;
  const { data: storedSettings } = useQuery({
    queryKey: [STORED_DATA_KEY, 'settings', result?.status],
    queryFn: openResult ? () => openResult.database.runQuery(getSettings) : skipToken,
    initialData: openResult?.settings,
  });

  useEffect(() => {
    if (storedSettings) void adapters.settingsCache.writeSettings(storedSettings);
  }, [adapters, storedSettings]);

  return {
    result,
    settings: storedSettings ?? cachedSettings ?? DEFAULT_SETTINGS,
    retryStartup: () => void refetch(),
  };
}

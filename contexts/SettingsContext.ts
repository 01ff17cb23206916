import { createContext } from 'react';

import type { Settings } from '@/domain/settings/settings';

export const SettingsContext = createContext<Settings | null>(null);

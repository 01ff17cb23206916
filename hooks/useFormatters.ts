import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/contexts/AdaptersContext';
import { createFormatters, type Formatters } from '@/lib/formatters';

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return createFormatters(i18n, useAdapters().getCurrentTime);
}

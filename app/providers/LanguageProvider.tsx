import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAdapters } from '@/contexts/AdaptersContext';
import { FormattersContext } from '@/contexts/FormattersContext';
import type { Language } from '@/domain/settings/settings';
import { createFormatters } from '@/lib/formatters';
import { createI18n } from '@/lib/i18n';

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  const { getCurrentTime } = useAdapters();
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(() => createFormatters(i18n, getCurrentTime), [i18n, getCurrentTime]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

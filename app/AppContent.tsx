import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { FONT_SOURCES } from '@/constants/fonts';
import { DatabaseContext } from '@/contexts/DatabaseContext';
import { SettingsContext } from '@/contexts/SettingsContext';
import { useStartup } from '@/hooks/useStartup';
import { getDeviceLanguage } from '@/lib/deviceLanguage';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import { LanguageProvider } from './providers/LanguageProvider';
import { OverlayProvider } from './providers/OverlayProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { ToastProvider } from './providers/ToastProvider';
import { DatabaseErrorScreen } from './screens/DatabaseErrorScreen';

/** Loads the fonts and opens the database in parallel, behind the splash screen. */
export function AppContent(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const { result, settings, retryStartup } = useStartup();
  const language = settings.onboardingDone ? settings.uiLanguage : getDeviceLanguage();

  function renderScreens(): ReactElement | null {
    if (result === undefined || (!areFontsLoaded && fontError === null)) return null;
    if (result.status !== 'ready') {
      return <DatabaseErrorScreen reason={result.status} onRetry={retryStartup} />;
    }
    return <RootNavigator />;
  }

  return (
    <LanguageProvider language={language}>
      <ThemeProvider appearance={settings.appearance}>
        <ErrorBoundary>
          <DatabaseContext value={result?.status === 'ready' ? result.database : null}>
            <SettingsContext value={settings}>
              <ToastProvider>
                <OverlayProvider>{renderScreens()}</OverlayProvider>
              </ToastProvider>
            </SettingsContext>
          </DatabaseContext>
        </ErrorBoundary>
      </ThemeProvider>
    </LanguageProvider>
  );
}

import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import type { AppearanceSetting } from '@/domain/settings/settings';
import { createTheme } from '@/lib/theme';

interface ThemeProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const { setNativeAppearance } = useAdapters();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => createTheme(scheme), [scheme]);

  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);

  useEffect(() => {
    // The root view shows during rotation and screen transitions.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeContext>
  );
}

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AddCardScreen } from '@/app/screens/AddCardScreen';
import { BackupImportScreen } from '@/app/screens/BackupImportScreen';
import { BatchImportScreen } from '@/app/screens/BatchImportScreen';
import { CardBoxScreen } from '@/app/screens/CardBoxScreen';
import { ColorGuideScreen } from '@/app/screens/ColorGuideScreen';
import { EditCardScreen } from '@/app/screens/EditCardScreen';
import { HistoryDetailScreen } from '@/app/screens/HistoryDetailScreen';
import { LanguageScreen } from '@/app/screens/LanguageScreen';
import { LicenseScreen } from '@/app/screens/LicenseScreen';
import { MostMissedScreen } from '@/app/screens/MostMissedScreen';
import { PracticeScreen } from '@/app/screens/PracticeScreen';
import { PracticeSetupScreen } from '@/app/screens/PracticeSetupScreen';
import { PrivacyScreen } from '@/app/screens/PrivacyScreen';
import { RoundSummaryScreen } from '@/app/screens/RoundSummaryScreen';
import { useTheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/hooks/useSettings';

import { FocusGuard } from './FocusGuard';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { onboardingDone } = useSettings();
  const { scheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { primary, background, surface: card, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card, text, border },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={({ children }) => <FocusGuard>{children}</FocusGuard>}
      >
        {onboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CardBox" component={CardBoxScreen} />
            <Stack.Screen name="MostMissed" component={MostMissedScreen} />
            <Stack.Screen name="AddCard" component={AddCardScreen} />
            <Stack.Screen name="EditCard" component={EditCardScreen} />
            <Stack.Screen name="BatchImport" component={BatchImportScreen} />
            <Stack.Screen name="PracticeSetup" component={PracticeSetupScreen} />
            <Stack.Screen name="Practice" component={PracticeScreen} />
            <Stack.Screen name="RoundSummary" component={RoundSummaryScreen} />
            <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
            <Stack.Screen name="BackupImport" component={BackupImportScreen} />
            <Stack.Screen name="ColorGuide" component={ColorGuideScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
          </>
        ) : (
          <Stack.Screen name="Language" component={LanguageScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

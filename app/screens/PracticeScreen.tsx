import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { useExitGuard } from '@/app/navigation/useExitGuard';
import { CardStack } from '@/components/practice/CardStack';
import { PracticeControls } from '@/components/practice/PracticeControls';
import { PracticeHeader } from '@/components/practice/PracticeHeader';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding, useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { useQuitSession } from '@/hooks/useRound';
import { useRoundStore } from '@/store/roundStore';

export function PracticeScreen({ navigation, route }: StackScreenProps<'Practice'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isShort } = useWindowLayout();
  const padding = useContentPadding(isShort);
  const sessionId = useRoundStore((state) => state.sessionId);
  const hasRatings = useRoundStore((state) => state.cardIndex > 0);
  const isFinished = useRoundStore(
    (state) => state.cardIndex === state.cards.length && state.exitingIndex === null,
  );
  const quitSession = useQuitSession();
  const guard = useExitGuard(true);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function exitRound(): void {
    guard.runWithoutPrompt(() => {
      if (hasRatings) navigation.replace('RoundSummary', { sessionId, ...route.params });
      else navigation.goBack();
    });
  }

  function quitRound(): void {
    // A full disk must not prevent leaving. The next launch closes the session.
    quitSession.run(sessionId, exitRound, () => guard.runWithoutPrompt(navigation.goBack));
  }

  const handleFinish = useEffectEvent(exitRound);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);

  return (
    <Screen isWide header={<PracticeHeader onQuit={navigation.goBack} />}>
      <View style={[tw`flex-1 gap-3`, isShort && tw`flex-row`, padding]}>
        <CardStack />
        <PracticeControls />
      </View>
      {guard.isPrompting && (
        <ConfirmDialog
          icon="exit-outline"
          tint="yellow"
          title={t('practice.quitTitle')}
          message={t('practice.quitMessage')}
          confirmLabel={t('practice.confirmQuit')}
          cancelLabel={t('practice.keepGoing')}
          onConfirm={quitRound}
          onClose={guard.cancelExit}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Caption, Typography } from '@/components/ui/Typography';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardColor } from '@/domain/card/color';
import type { RoundCard } from '@/domain/round/round';
import { useRateSessionItem } from '@/hooks/useRound';
import { advanceRound, revealAnswer, useRoundStore } from '@/store/roundStore';

import { RatingButtons } from './RatingButtons';
import { StepIndicator } from './StepIndicator';

/** Reveal and the rating buttons occupy different rows, so a double tap never reaches the other. */
export function PracticeControls(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { playHaptic } = useAdapters();
  const { isShort, hasLargeText } = useWindowLayout();
  const { sessionId, cards, cardIndex, isRevealed } = useRoundStore();
  const rateSessionItem = useRateSessionItem();
  const card = cards[cardIndex];

  function revealCard({ answer }: RoundCard): void {
    revealAnswer();
    AccessibilityInfo.announceForAccessibility(t('practice.answer', { answer }));
  }

  function rateCard({ sessionItemId }: RoundCard, color: CardColor): void {
    rateSessionItem.run({ sessionId, sessionItemId, color }, (nextSessionItemId) => {
      advanceRound(sessionItemId, color, nextSessionItemId);
      void playHaptic();
      AccessibilityInfo.announceForAccessibility(
        t('practice.rated', { color: t(`colors.${color}`) }),
      );
    });
  }

  return (
    <View style={[tw`justify-center gap-3`, isShort && tw`w-80`]}>
      <View style={tw`min-h-[54px] justify-center`}>
        {card && !isRevealed && (
          <Button
            variant="neutral"
            icon="eye"
            label={t('practice.reveal')}
            onPress={() => revealCard(card)}
          />
        )}
        {isRevealed && (
          <>
            <Typography role="heading" variant="subheading" isCentered>
              {t('practice.checkTitle')}
            </Typography>
            {!hasLargeText && <Caption isCentered>{t('practice.checkQuestion')}</Caption>}
          </>
        )}
      </View>
      <View style={tw`min-h-[108px] flex-row`}>
        {card &&
          (isRevealed ? (
            <RatingButtons onRate={(color) => rateCard(card, color)} />
          ) : (
            <StepIndicator />
          ))}
      </View>
    </View>
  );
}

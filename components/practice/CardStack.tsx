import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useContentPadding } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import type { Size } from '@/domain/text/fitFontSize';
import { finishCardExit, useRoundStore } from '@/store/roundStore';

import { PracticeCard } from './PracticeCard';

/** The current card, under the rated card while that one exits. */
export function CardStack(): ReactElement {
  const { tw } = useTheme();
  const { cards, cardIndex, exitingIndex, isRevealed, ratings } = useRoundStore();
  const { width, height } = useWindowDimensions();
  const { paddingHorizontal } = useContentPadding();
  // An estimate for the first frame, replaced by the measured size.
  const [size, setSize] = useState<Size>({
    width: width - 2 * paddingHorizontal,
    height: height / 2,
  });

  function renderCard(index: number): ReactElement | null {
    const card = cards[index];
    if (card === undefined) return null;
    return (
      <PracticeCard
        key={card.sessionItemId}
        card={card}
        size={size}
        isRevealed={isRevealed || index === exitingIndex}
        rating={ratings[index]}
        onExited={finishCardExit}
      />
    );
  }

  return (
    <View onLayout={(event) => setSize(event.nativeEvent.layout)} style={tw`z-10 flex-1`}>
      {(exitingIndex === null ? [cardIndex] : [cardIndex, exitingIndex]).map(renderCard)}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type BarSegment, ColorBar } from '@/components/colors/ColorBar';
import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useRoundStore } from '@/store/roundStore';

export function PracticeHeader({ onQuit }: { onQuit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const total = useRoundStore((state) => state.cards.length);
  const cardIndex = useRoundStore((state) => state.cardIndex);
  const ratings = useRoundStore((state) => state.ratings);
  const position = Math.min(cardIndex + 1, total);

  const segments = Array.from({ length: total }, (_, index): BarSegment => {
    const rating = ratings[index];
    const unratedColor = index === cardIndex ? 'text' : 'border';
    return { color: rating ? `${rating}Solid` : unratedColor, weight: 1 };
  });

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconButton icon="close" label={t('practice.quit')} onPress={onQuit} />
      <View
        accessible
        role="progressbar"
        aria-label={t('practice.progress', { position, total })}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={cardIndex}
        style={tw`flex-1 flex-row items-center gap-3`}
      >
        <View style={tw`flex-1`}>
          <ColorBar segments={segments} />
        </View>
        <Typography variant="subheading">{`${position} / ${total}`}</Typography>
      </View>
    </View>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardMenu } from '@/components/cards/CardMenu';
import { CardRow } from '@/components/cards/CardRow';
import { Button } from '@/components/ui/Button';
import { NARROW_FONT_SCALE } from '@/components/ui/IconLabel';
import { SectionHeader } from '@/components/ui/Section';
import { SURFACE_CLASSES } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import type { ListedCard } from '@/domain/card/card';

interface MostMissedSectionProps {
  cards: ListedCard[];
  onOpenCard: (cardId: string) => void;
  onSeeAll: () => void;
}

export function MostMissedSection({
  cards,
  onOpenCard,
  onSeeAll,
}: MostMissedSectionProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isTablet } = useWindowLayout();
  const [menuCard, setMenuCard] = useState<ListedCard | null>(null);

  function renderRow(card: ListedCard): ReactElement {
    return (
      <CardRow
        key={card.id}
        card={card}
        detail="missedCount"
        onPress={onOpenCard}
        onOpenMenu={setMenuCard}
      />
    );
  }

  function renderTile(card: ListedCard): ReactElement {
    return (
      <Touchable
        key={card.id}
        onPress={() => onOpenCard(card.id)}
        style={tw`${SURFACE_CLASSES} flex-1 px-1.5 py-2.5`}
      >
        <Typography
          variant="card"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={NARROW_FONT_SCALE}
        >
          {card.answer}
        </Typography>
        <Caption color="redLabel" isCentered maxFontSizeMultiplier={NARROW_FONT_SCALE}>
          {t('mostMissed.missedCount', { count: card.redCount })}
        </Caption>
      </Touchable>
    );
  }

  return (
    <View>
      <SectionHeader title={t('mostMissed.title')}>
        <Button variant="link" label={t('mostMissed.seeAll')} onPress={onSeeAll} />
      </SectionHeader>
      <View style={isTablet ? tw`gap-2` : tw`flex-row gap-3`}>
        {cards.map(isTablet ? renderRow : renderTile)}
      </View>
      {menuCard && <CardMenu card={menuCard} onClose={() => setMenuCard(null)} />}
    </View>
  );
}

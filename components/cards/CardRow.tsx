import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorBadge } from '@/components/colors/ColorBadges';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { TYPE_SYMBOLS } from '@/constants/cardSymbols';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ListedCard } from '@/domain/card/card';

import { CardText } from './CardText';

export interface CardRowOptions {
  detail: 'lastReview' | 'missedCount';
  /** Adds the card's color and list. */
  hasLocation?: boolean;
  /** Moves the detail under the text, for a narrow column. */
  isNarrow?: boolean;
}

interface CardRowProps extends CardRowOptions {
  card: ListedCard;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: (cardId: string) => void;
  onOpenMenu: (card: ListedCard) => void;
}

export const CardRow = memo(function CardRow(props: CardRowProps): ReactElement {
  const { card, detail, hasLocation, isNarrow, isSelected, onPress, onOpenMenu } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDay } = useFormatters();
  const isStacked = useWindowLayout().hasLargeText || isNarrow;
  const isSelecting = isSelected !== undefined;

  const lastReview = card.lastReviewedAt
    ? formatDay(card.lastReviewedAt)
    : t('cardBox.neverReviewed');
  const detailText =
    detail === 'lastReview' ? lastReview : t('mostMissed.missedCount', { count: card.redCount });
  const location = hasLocation ? [t(`colors.${card.color}`), card.listName] : [];

  const details = (
    <View style={tw`gap-1 ${isStacked ? 'items-start' : 'items-end'}`}>
      {hasLocation && <ColorBadge color={card.color} />}
      <Caption>{detailText}</Caption>
    </View>
  );

  return (
    <Surface style={[tw`flex-row items-center`, isSelected && tw`border-primary`]}>
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[card.answer, card.cue, detailText, ...location].join(', ')}
        onPress={() => onPress(card.id)}
        onLongPress={isSelecting ? undefined : () => onOpenMenu(card)}
        style={tw`flex-1 flex-row items-center gap-3 py-2.5 pl-3`}
      >
        <View
          style={tw`items-center justify-center rounded-xl bg-mutedSurface ${isNarrow ? 'size-8' : 'size-10'}`}
        >
          <Typography variant="label" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {TYPE_SYMBOLS[card.type]}
          </Typography>
        </View>
        <View style={tw`flex-1`}>
          <CardText cue={card.cue} answer={card.answer} numberOfLines={1} />
          {hasLocation && <Caption numberOfLines={1}>{card.listName}</Caption>}
          {isStacked && details}
        </View>
        {!isStacked && details}
        {isSelecting && (
          <View style={tw`pr-3`}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </Touchable>
      {!isSelecting && (
        <IconButton
          variant="plain"
          icon="ellipsis-vertical"
          label={t('common.options', { name: card.answer })}
          onPress={() => onOpenMenu(card)}
        />
      )}
    </Surface>
  );
});

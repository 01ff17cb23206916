import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CardList } from '@/components/cards/CardList';
import { ColorHeading } from '@/components/colors/ColorHeading';
import { useContentPadding, useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardFilter, CardSort } from '@/domain/card/card';
import { CARD_COLORS, type CardColor, type ColorCounts } from '@/domain/card/color';
import type { CardSelection } from '@/hooks/useCardSelection';

import { EmptyColor } from './EmptyColor';

const COLUMN_PADDING = { paddingHorizontal: 10, paddingBottom: 4 };
/** In a narrower window, a column has no room for a row's date beside its text. */
const WIDE_COLUMNS_MIN_WIDTH = 1000;

interface ColorColumnsProps {
  filter: CardFilter;
  counts: ColorCounts;
  /** The only column on a phone. */
  activeColor: CardColor;
  sort: CardSort;
  selection: CardSelection;
  onOpenCard: (cardId: string) => void;
  onAddCards: () => void;
}

export function ColorColumns({
  filter,
  counts,
  activeColor,
  onAddCards,
  ...listProps
}: ColorColumnsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const { isTablet } = useWindowLayout();
  const screenPadding = useContentPadding(isTablet);

  function renderList(color: CardColor): ReactElement {
    return (
      <CardList
        {...listProps}
        filter={{ ...filter, color }}
        padding={isTablet ? COLUMN_PADDING : screenPadding}
        isNarrow={isTablet && width < WIDE_COLUMNS_MIN_WIDTH}
        emptyState={
          <EmptyColor
            color={color}
            isSearching={Boolean(filter.searchText)}
            onAddCards={onAddCards}
          />
        }
      />
    );
  }

  if (!isTablet) return renderList(activeColor);
  return (
    <View style={[tw`flex-1 flex-row gap-3`, screenPadding]}>
      {CARD_COLORS.map((color) => (
        <View
          key={color}
          role="group"
          aria-label={`${t(`colors.${color}`)} ${counts[color]}`}
          style={tw`flex-1 overflow-hidden rounded-3xl bg-${color}Tint`}
        >
          <View style={tw`p-4`}>
            <ColorHeading color={color} count={counts[color]} />
          </View>
          {renderList(color)}
        </View>
      ))}
    </View>
  );
}

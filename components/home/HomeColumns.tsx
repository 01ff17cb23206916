import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityChart } from '@/components/history/ActivityChart';
import { ScrollScreen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { hasActivity } from '@/domain/history/activity';
import { useMostMissedCards } from '@/hooks/useCards';
import { useActivity } from '@/hooks/useHistory';

import { MostMissedSection } from './MostMissedSection';

interface HomeColumnsProps {
  header: ReactNode;
  listIds: string[];
  onOpenCard: (cardId: string) => void;
  onOpenMostMissed: () => void;
  /** The practice column. */
  children: ReactNode;
}

/** Lays out Home with its statistics under the practice column, or beside it on a tablet. */
export function HomeColumns({
  header,
  listIds,
  onOpenCard,
  onOpenMostMissed,
  children,
}: HomeColumnsProps): ReactElement {
  const { tw } = useTheme();
  const { isTablet, isLandscape } = useWindowLayout();
  const { data: missedCards = [] } = useMostMissedCards(listIds, isTablet ? 8 : 3);
  const { data: days = [] } = useActivity();
  const hasChart = isTablet && hasActivity(days);
  const hasTwoColumns = isTablet && (hasChart || missedCards.length > 0);
  const columnStyle = [tw`gap-4`, hasTwoColumns && tw`flex-1`];

  return (
    <ScrollScreen header={header} isWide={hasTwoColumns}>
      <View style={hasTwoColumns ? tw`flex-row gap-7` : tw`gap-2`}>
        <View style={columnStyle}>
          {children}
          {hasChart && !isLandscape && <ActivityChart days={days} />}
        </View>
        <View style={columnStyle}>
          {hasChart && isLandscape && <ActivityChart days={days} />}
          {missedCards.length > 0 && (
            <MostMissedSection
              cards={missedCards}
              onOpenCard={onOpenCard}
              onSeeAll={onOpenMostMissed}
            />
          )}
        </View>
      </View>
    </ScrollScreen>
  );
}

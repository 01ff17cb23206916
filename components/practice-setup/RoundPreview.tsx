import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorBadge } from '@/components/colors/ColorBadges';
import { type BarSegment, ColorBar } from '@/components/colors/ColorBar';
import { SectionHeader } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { Caption } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { type CardColor, type ColorCounts, DUE_COLORS, getDueCount } from '@/domain/card/color';
import { planRound, type RoundPlan } from '@/domain/round/round';

/** Up to this many cards, the bar has one segment for each card. */
const MAX_SEGMENT_COUNT = 25;

function describeCount(t: TFunction, counts: ColorCounts, color: CardColor): string {
  return t('counts.color', { count: counts[color], color: t(`colors.${color}`) });
}

function describeCounts(t: TFunction, counts: ColorCounts): { count: number; cards: string } {
  const [first = '', second] = DUE_COLORS.filter((color) => counts[color] > 0).map((color) =>
    describeCount(t, counts, color),
  );
  return {
    count: getDueCount(counts),
    cards: second ? t('common.pair', { first, second }) : first,
  };
}

function describePlan(t: TFunction, { drawn, remaining }: RoundPlan): string {
  const plan = t('setup.plan', describeCounts(t, drawn));
  if (getDueCount(remaining) === 0) return plan;
  return t('setup.remaining', { plan, ...describeCounts(t, remaining) });
}

function getSegments({ drawn, remaining }: RoundPlan): BarSegment[] {
  const segments = DUE_COLORS.flatMap((color): BarSegment[] => [
    { color: `${color}Solid`, weight: drawn[color] },
    { color: `${color}Solid`, weight: remaining[color], isFaded: true },
  ]);
  if (getDueCount(drawn) + getDueCount(remaining) > MAX_SEGMENT_COUNT) return segments;
  return segments.flatMap((segment) =>
    Array.from({ length: segment.weight }, () => ({ ...segment, weight: 1 })),
  );
}

interface RoundPreviewProps {
  counts: ColorCounts;
  size: number;
  hasLists: boolean;
}

export function RoundPreview({ counts, size, hasLists }: RoundPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const plan = planRound(counts, size);

  function getMessage(): string {
    if (getDueCount(counts) > 0) return describePlan(t, plan);
    if (counts.green > 0) return t('home.allGreenMessage');
    return hasLists ? t('setup.noCards') : t('setup.noLists');
  }

  return (
    <Surface style={tw`gap-2 px-4 pb-4 pt-2`}>
      <SectionHeader title={t('setup.available')}>
        <View style={tw`shrink flex-row flex-wrap gap-1.5`}>
          {DUE_COLORS.map((color) => (
            <ColorBadge key={color} color={color} label={describeCount(t, counts, color)} />
          ))}
        </View>
      </SectionHeader>
      <ColorBar segments={getSegments(plan)} />
      <Caption style={tw`mt-1`}>{getMessage()}</Caption>
    </Surface>
  );
}

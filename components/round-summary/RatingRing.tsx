import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Caption, Typography } from '@/components/ui/Typography';
import { useAnimationProgress } from '@/components/ui/useAnimationProgress';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor, type ColorCounts, getTotalCount } from '@/domain/card/color';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 152;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 14;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
/** Leaves 4 points between the round caps of adjacent arcs. */
const ARC_GAP = STROKE_WIDTH + 4;
const FILL_DURATION_MS = 800;

interface ArcProps {
  color: CardColor;
  /** Distances along the circumference. */
  offset: number;
  length: number;
}

function Arc({ color, offset, length }: ArcProps): ReactElement {
  const { colors } = useTheme();
  const progress = useAnimationProgress({
    delayMs: (offset / CIRCUMFERENCE) * FILL_DURATION_MS,
    durationMs: (length / CIRCUMFERENCE) * FILL_DURATION_MS,
  });
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <AnimatedCircle
      cx={CENTER}
      cy={CENTER}
      r={RADIUS}
      fill="none"
      stroke={colors[`${color}Solid`]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={[length, 2 * CIRCUMFERENCE]}
      transform={`rotate(${(offset / CIRCUMFERENCE) * 360 - 90} ${CENTER} ${CENTER})`}
      animatedProps={animatedProps}
    />
  );
}

function getArcs(counts: ColorCounts): ArcProps[] {
  const colors = CARD_COLORS.filter((color) => counts[color] > 0);
  const gap = colors.length > 1 ? ARC_GAP : 0;
  const lengthPerCard = (CIRCUMFERENCE - gap * colors.length) / getTotalCount(counts);
  let offset = gap / 2;
  return colors.map((color) => {
    const arc = { color, offset, length: counts[color] * lengthPerCard };
    offset += arc.length + gap;
    return arc;
  });
}

export function RatingRing({ counts }: { counts: ColorCounts }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const count = getTotalCount(counts);
  return (
    <View accessible role="img" aria-label={t('counts.cards', { count })} style={tw`self-center`}>
      <Svg width={SIZE} height={SIZE}>
        {getArcs(counts).map((arc) => (
          <Arc key={arc.color} {...arc} />
        ))}
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Typography variant="display" style={tw`text-[42px] leading-[50px]`}>
          {count}
        </Typography>
        <Caption maxFontSizeMultiplier={1.4} style={tw`-mt-1`}>
          {t('summary.cardUnit', { count })}
        </Caption>
      </View>
    </View>
  );
}

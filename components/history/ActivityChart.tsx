import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Surface } from '@/components/ui/Surface';
import { Caption, Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { addCounts, CARD_COLORS, getTotalCount, ZERO_COUNTS } from '@/domain/card/color';
import type { DayActivity } from '@/domain/history/activity';

const MAX_BAR_HEIGHT = 92;

export function ActivityChart({ days }: { days: DayActivity[] }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDay, formatWeekday, formatColorCounts } = useFormatters();
  const totals = days.reduce(addCounts, ZERO_COUNTS);
  const heightPerRating = MAX_BAR_HEIGHT / Math.max(1, ...days.map(getTotalCount));

  function renderDay(day: DayActivity): ReactElement {
    const colors = CARD_COLORS.filter((color) => day[color] > 0);
    return (
      <View
        key={day.startsAt}
        accessible
        role="img"
        aria-label={`${formatDay(day.startsAt)}: ${formatColorCounts(day)}`}
        style={tw`flex-1 items-center gap-1.5`}
      >
        <View style={tw`h-[100px] w-3/4 max-w-14 flex-col-reverse gap-0.5`}>
          {colors.map((color) => (
            <View
              key={color}
              style={[
                tw`min-h-1 rounded bg-${color}Solid`,
                { height: day[color] * heightPerRating },
              ]}
            />
          ))}
          {colors.length === 0 && <View style={tw`h-1 rounded bg-border`} />}
        </View>
        <Caption maxFontSizeMultiplier={1.3}>{formatWeekday(day.startsAt)}</Caption>
      </View>
    );
  }

  return (
    <Surface style={tw`p-4`}>
      <Typography role="heading" variant="subheading">
        {t('history.lastDays')}
      </Typography>
      <Caption>
        {t('history.activity', { count: getTotalCount(totals), greenCount: totals.green })}
      </Caption>
      <View style={tw`-mx-1.5 mt-2 flex-row`}>{days.map(renderDay)}</View>
    </Surface>
  );
}

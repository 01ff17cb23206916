import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorBadge } from '@/components/colors/ColorBadges';
import { SectionHeader, SectionLabel } from '@/components/ui/Section';
import { RowGroup } from '@/components/ui/Surface';
import { Caption, Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { CardDetail } from '@/hooks/useCards';

export function CardProgress({ card, ratings }: CardDetail): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDay } = useFormatters();
  const statistics = [
    { label: t('cardForm.timesReviewed'), value: card.reviewCount },
    { label: t('cardForm.timesMissed'), value: card.redCount },
    {
      label: t('cardForm.lastReview'),
      value: card.lastReviewedAt ? formatDay(card.lastReviewedAt) : t('cardForm.never'),
    },
  ];

  return (
    <View>
      <SectionHeader title={t('cardForm.progress')}>
        <ColorBadge color={card.color} />
      </SectionHeader>
      <RowGroup>
        <View style={tw`flex-row flex-wrap justify-around gap-3 py-3`}>
          {statistics.map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value}`}
              style={tw`items-center`}
            >
              <Typography variant="heading">{value}</Typography>
              <Caption>{label}</Caption>
            </View>
          ))}
        </View>
        {ratings.length > 0 && (
          <View style={tw`gap-2 pb-4 pt-3`}>
            <SectionLabel title={t('cardForm.recentRatings')} />
            <View role="list" style={tw`flex-row flex-wrap gap-1.5`}>
              {ratings.map(({ id, toColor, ratedAt }) => (
                <View
                  key={id}
                  accessible
                  role="listitem"
                  aria-label={`${t(`colors.${toColor}`)}, ${formatDay(ratedAt)}`}
                >
                  <ColorBadge color={toColor} label={formatDay(ratedAt)} />
                </View>
              ))}
            </View>
          </View>
        )}
      </RowGroup>
    </View>
  );
}

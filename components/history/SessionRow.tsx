import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadges } from '@/components/colors/ColorBadges';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/Section';
import { SURFACE_CLASSES } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getDurationSeconds, type SessionSummary } from '@/domain/round/session';

import { formatCardCount, formatListNames } from './sessionText';

interface SessionRowProps {
  session: SessionSummary;
  /** Set on the first row of each day. */
  dayLabel: string | null;
  onOpen: (sessionId: string) => void;
}

export const SessionRow = memo(function SessionRow({
  session,
  dayLabel,
  onOpen,
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatTime, formatDuration, formatColorCounts } = useFormatters();
  const title = formatListNames(t, session);
  const details = [
    formatTime(session.startedAt),
    formatDuration(getDurationSeconds(session)),
    formatCardCount(t, session),
  ];
  const statusLabel = session.status === 'ended_early' ? t('history.endedEarly') : null;

  return (
    <View style={tw`gap-2 pb-2.5 ${dayLabel ? 'pt-3' : ''}`}>
      {dayLabel !== null && <SectionLabel title={dayLabel} />}
      <Touchable
        aria-label={[title, ...details, formatColorCounts(session), statusLabel]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(session.id)}
        style={tw`${SURFACE_CLASSES} flex-row items-center gap-2 px-4 py-3`}
      >
        <View style={tw`flex-1`}>
          <Typography variant="subheading" numberOfLines={2}>
            {title}
          </Typography>
          <Caption style={tw`mb-2`}>{details.join(' · ')}</Caption>
          <CountBadges counts={session}>
            {statusLabel !== null && <Badge label={statusLabel} />}
          </CountBadges>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </View>
  );
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ColorTiles } from '@/components/colors/ColorTiles';
import { SessionItemList } from '@/components/history/SessionItemList';
import { Confetti } from '@/components/round-summary/Confetti';
import { CorrectionSheet } from '@/components/round-summary/CorrectionSheet';
import { RatingRing } from '@/components/round-summary/RatingRing';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getDueCount, getTotalCount } from '@/domain/card/color';
import { getScopeCounts } from '@/domain/list/scope';
import { getDurationSeconds, hasChangedColor } from '@/domain/round/session';
import { useSessionDetail } from '@/hooks/useHistory';
import { useLists } from '@/hooks/useLists';
import { useStartRound } from '@/hooks/useRound';

export function RoundSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'RoundSummary'>): ReactElement {
  const { sessionId, request } = route.params;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDuration } = useFormatters();
  const sessionQuery = useSessionDetail(sessionId);
  const dueCount = getDueCount(getScopeCounts(useLists().data ?? [], request.listIds));
  const startRound = useStartRound(request, () => navigation.replace('Practice', { request }));
  const [isCorrecting, setIsCorrecting] = useState(false);

  const footer = (
    <ButtonRow
      secondary={{
        label: t('tabs.Home'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
      }}
      primary={{ label: t('summary.again'), disabled: dueCount === 0, onPress: startRound }}
    />
  );
  const session = sessionQuery.data;
  if (!session) return <FallbackScreen footer={footer} query={sessionQuery} />;

  const movedItems = session.items.filter(hasChangedColor);
  const duration = formatDuration(getDurationSeconds(session));

  return (
    <>
      <ScrollScreen footer={footer}>
        <RatingRing counts={session} />
        <View>
          <Typography role="heading" variant="title" isCentered>
            {session.status === 'completed' ? t('summary.completed') : t('summary.endedEarly')}
          </Typography>
          <Typography color="secondaryText" isCentered>
            {session.green > 0
              ? t('summary.turnedGreen', { count: session.green, duration })
              : t('summary.practiced', { count: getTotalCount(session), duration })}
          </Typography>
        </View>
        <ColorTiles counts={session} />
        <View style={tw`-mt-2`}>
          <SectionHeader
            title={
              movedItems.length > 0
                ? t('summary.moved', { count: movedItems.length })
                : t('summary.noneMoved')
            }
          >
            <Button
              variant="link"
              label={t('summary.changeColor')}
              onPress={() => setIsCorrecting(true)}
            />
          </SectionHeader>
          {movedItems.length > 0 ? (
            <SessionItemList items={movedItems} />
          ) : (
            <Notice icon="sync" message={t('summary.noneMovedMessage')} />
          )}
        </View>
      </ScrollScreen>
      {session.green > 0 && <Confetti />}
      {isCorrecting && (
        <CorrectionSheet items={session.items} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
}

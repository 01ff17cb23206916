import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routes';
import { ActivityChart } from '@/components/history/ActivityChart';
import { SessionRow } from '@/components/history/SessionRow';
import { BoxIllustration } from '@/components/ui/BoxIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/useWindowLayout';
import { VirtualizedList } from '@/components/ui/VirtualizedList';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { hasActivity } from '@/domain/history/activity';
import { useActivity, useSessionPages } from '@/hooks/useHistory';

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDay } = useFormatters();
  const padding = useContentPadding();
  const { data: days = [] } = useActivity();
  const pages = useSessionPages();
  const sessions = pages.items;

  const openSession = useCallback(
    (sessionId: string) => navigation.navigate('HistoryDetail', { sessionId }),
    [navigation],
  );

  const header = <TabHeader title={t('history.title')} />;
  if (sessions === undefined) return <FallbackScreen header={header} query={pages} />;
  if (sessions.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<BoxIllustration color="green" icon="time" />}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        >
          <Button label={t('history.goHome')} onPress={() => navigation.navigate('Home')} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <VirtualizedList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item: session, index }) => {
          const previousSession = sessions[index - 1];
          const isFirstOfDay =
            !previousSession || !isSameDay(previousSession.startedAt, session.startedAt);
          return (
            <SessionRow
              session={session}
              dayLabel={isFirstOfDay ? formatDay(session.startedAt) : null}
              onOpen={openSession}
            />
          );
        }}
        ListHeaderComponent={hasActivity(days) ? <ActivityChart days={days} /> : null}
        ListHeaderComponentStyle={tw`pb-2`}
        onEndReached={pages.loadNextPage}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}

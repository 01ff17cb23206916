import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ColorTiles } from '@/components/colors/ColorTiles';
import { SessionItemList } from '@/components/history/SessionItemList';
import { formatCardCount, formatListNames } from '@/components/history/sessionText';
import { Badge } from '@/components/ui/Badge';
import { DeleteDialog } from '@/components/ui/ConfirmDialog';
import { StackHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { Caption, Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { getDurationSeconds } from '@/domain/round/session';
import { useDeleteSession, useSessionDetail } from '@/hooks/useHistory';

export function HistoryDetailScreen({
  navigation,
  route,
}: StackScreenProps<'HistoryDetail'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const showToast = useToast();
  const { formatDayAndTime, formatDuration } = useFormatters();
  const sessionQuery = useSessionDetail(route.params.sessionId);
  const deleteSession = useDeleteSession();
  const [isDeleting, setIsDeleting] = useState(false);
  const session = sessionQuery.data;

  function handleDeleted(): void {
    showToast(t('history.deleted'));
    navigation.goBack();
  }

  const header = (
    <StackHeader
      title={session ? formatDayAndTime(session.startedAt) : t('history.title')}
      onExit={navigation.goBack}
    >
      {session && (
        <IconButton
          icon="trash-outline"
          label={t('history.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </StackHeader>
  );
  if (!session) return <FallbackScreen header={header} query={sessionQuery} />;

  const details = [
    formatDuration(getDurationSeconds(session)),
    t('history.rated', { cards: formatCardCount(t, session) }),
  ];

  return (
    <ScrollScreen header={header}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <View style={tw`max-w-full`}>
          <Typography variant="subheading">{formatListNames(t, session)}</Typography>
          <Caption>{details.join(' · ')}</Caption>
        </View>
        {session.status === 'ended_early' && <Badge label={t('history.endedEarly')} />}
      </View>
      <ColorTiles counts={session} />
      <SessionItemList items={session.items} />
      {isDeleting && (
        <DeleteDialog
          title={t('history.deleteTitle')}
          message={t('history.deleteMessage')}
          onConfirm={() => deleteSession.run(session.id, handleDeleted)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScrollScreen>
  );
}

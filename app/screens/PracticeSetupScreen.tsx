import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { getScopeName } from '@/components/lists/getScopeName';
import { RoundPreview } from '@/components/practice-setup/RoundPreview';
import { RoundSizeSelector } from '@/components/practice-setup/RoundSizeSelector';
import { ScopeSelector } from '@/components/practice-setup/ScopeSelector';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackHeader } from '@/components/ui/Header';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { getDueCount, ZERO_COUNTS } from '@/domain/card/color';
import { getScopeCounts, getScopeLists } from '@/domain/list/scope';
import { useLists } from '@/hooks/useLists';
import { useStartRound } from '@/hooks/useRound';
import { useSettings } from '@/hooks/useSettings';
import { usePrintWorksheet } from '@/hooks/useWorksheet';

/** In a lower window, two rows of buttons would cover the round preview. */
const STACKED_FOOTER_MIN_HEIGHT = 840;

export function PracticeSetupScreen({
  navigation,
  route,
}: StackScreenProps<'PracticeSetup'>): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const listsQuery = useLists();
  const [size, setSize] = useState(useSettings().roundSize);
  const [changedIds, setChangedIds] = useState<Set<string> | null>(null);

  const lists = listsQuery.data ?? [];
  const selectedIds =
    changedIds ?? new Set(getScopeLists(lists, route.params.listIds).map((list) => list.id));
  const hasLists = selectedIds.size > 0;
  const listIds = selectedIds.size === lists.length ? [] : [...selectedIds];
  const counts = hasLists ? getScopeCounts(lists, listIds) : ZERO_COUNTS;
  const dueCount = getDueCount(counts);
  const request = { listIds, size };

  const startRound = useStartRound(request, () => navigation.replace('Practice', { request }));
  const printWorksheet = usePrintWorksheet(
    getScopeName(t, lists, [...selectedIds]) ?? t('appName'),
  );

  const header = <StackHeader title={t('setup.title')} onExit={navigation.goBack} />;
  if (!listsQuery.isSuccess) return <FallbackScreen header={header} query={listsQuery} />;

  const disabled = dueCount === 0;
  const footer = (
    <ButtonRow
      isStacked={height >= STACKED_FOOTER_MIN_HEIGHT}
      secondary={{
        icon: 'print-outline',
        label: t('worksheet.print'),
        disabled,
        isLoading: printWorksheet.isRunning,
        onPress: () => printWorksheet.run(request),
      }}
      primary={{ icon: 'play', label: t('setup.start'), disabled, onPress: startRound }}
    />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <ScopeSelector lists={lists} selectedIds={selectedIds} onChange={setChangedIds} />
      <RoundSizeSelector size={size} dueCount={dueCount} onChange={setSize} />
      <RoundPreview counts={counts} size={size} hasLists={hasLists} />
    </ScrollScreen>
  );
}

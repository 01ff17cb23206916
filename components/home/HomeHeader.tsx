import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getScopeName } from '@/components/lists/getScopeName';
import { ListOption } from '@/components/lists/ListOption';
import { DropdownButton } from '@/components/ui/DropdownButton';
import { TabHeader } from '@/components/ui/Header';
import { VirtualizedSheet } from '@/components/ui/Sheet';
import type { ListSummary } from '@/domain/list/list';
import { getScopeCounts } from '@/domain/list/scope';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useTodayRoundCount } from '@/hooks/useHistory';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader({ lists }: { lists: ListSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { lastScopeListIds: scope } = useSettings();
  const updateSettings = useUpdateSettings();
  const dayPeriod = getDayPeriod(useCurrentHour().getHours());
  const { data: roundCount = 0 } = useTodayRoundCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scopeName = getScopeName(t, lists, scope) ?? t('home.allLists');

  function selectScope(lastScopeListIds: string[]): void {
    updateSettings.run({ lastScopeListIds }, () => setIsSheetOpen(false));
  }

  return (
    <TabHeader
      title={t(`home.${dayPeriod}`)}
      subtitle={
        roundCount > 0 ? t('home.roundsToday', { count: roundCount }) : t('home.noRoundsToday')
      }
    >
      <DropdownButton
        value={scopeName}
        label={t('home.scopeLabel', { scope: scopeName })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VirtualizedSheet
          title={t('home.scopeTitle')}
          items={lists}
          renderItem={(list) => (
            <ListOption
              name={list.name}
              counts={list}
              isSelected={scope.includes(list.id)}
              onPress={() => selectScope([list.id])}
            />
          )}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListOption
            name={t('home.allLists')}
            counts={getScopeCounts(lists, [])}
            isSelected={scope.length === 0}
            onPress={() => selectScope([])}
          />
        </VirtualizedSheet>
      )}
    </TabHeader>
  );
}

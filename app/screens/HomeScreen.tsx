import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routes';
import { AddCardsSheet } from '@/components/cards/AddCardsSheet';
import { ColorBoxes } from '@/components/home/ColorBoxes';
import { EmptyHome } from '@/components/home/EmptyHome';
import { ExportReminder } from '@/components/home/ExportReminder';
import { HomeColumns } from '@/components/home/HomeColumns';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PracticeHero } from '@/components/home/PracticeHero';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FallbackScreen } from '@/components/ui/QueryFallback';
import { getDueCount, getTotalCount } from '@/domain/card/color';
import { getScopeCounts } from '@/domain/list/scope';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { useLists } from '@/hooks/useLists';
import { useSettings } from '@/hooks/useSettings';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { lastScopeListIds: listIds } = useSettings();
  const listsQuery = useLists();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  useHideSplashScreen(!listsQuery.isPending);
  if (!listsQuery.isSuccess) return <FallbackScreen query={listsQuery} />;

  const lists = listsQuery.data;
  const counts = getScopeCounts(lists, listIds);
  const dueCount = getDueCount(counts);
  const addCardsProps: ButtonProps = {
    icon: 'add',
    label: t('addCards.title'),
    onPress: () => setIsAddSheetOpen(true),
  };
  const moveToRedProps: ButtonProps = {
    variant: 'secondary',
    icon: 'arrow-undo',
    label: t('home.moveToRed'),
    onPress: () => navigation.navigate('CardBox', { listIds, color: 'green', isSelecting: true }),
  };

  return (
    <>
      {getTotalCount(counts) === 0 ? (
        <EmptyHome
          lists={lists}
          addCardsButton={<Button {...addCardsProps} />}
          onImportBackup={(file) => navigation.navigate('BackupImport', { file })}
        />
      ) : (
        <HomeColumns
          header={<HomeHeader lists={lists} />}
          listIds={listIds}
          onOpenCard={(cardId) => navigation.navigate('EditCard', { cardId })}
          onOpenMostMissed={() => navigation.navigate('MostMissed', { listIds })}
        >
          <PracticeHero
            dueCount={dueCount}
            onStart={() => navigation.navigate('PracticeSetup', { listIds })}
          />
          <ColorBoxes
            counts={counts}
            onOpen={(color) => navigation.navigate('CardBox', { listIds, color })}
          />
          {dueCount === 0 ? (
            <ButtonRow secondary={addCardsProps} primary={moveToRedProps} />
          ) : (
            <Button variant="secondary" {...addCardsProps} />
          )}
          <ExportReminder />
        </HomeColumns>
      )}
      {isAddSheetOpen && (
        <AddCardsSheet
          onSelect={(screenName) => navigation.navigate(screenName, { listIds })}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
    </>
  );
}

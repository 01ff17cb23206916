import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { DividedRows } from '@/components/ui/Surface';

type AddMethod = 'AddCard' | 'BatchImport';

interface AddCardsSheetProps {
  onSelect: (method: AddMethod) => void;
  onClose: () => void;
}

export function AddCardsSheet({ onSelect, onClose }: AddCardsSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectMethod(method: AddMethod): void {
    onClose();
    onSelect(method);
  }

  return (
    <Sheet title={t('addCards.title')} onClose={onClose}>
      <DividedRows>
        <MenuRow
          icon="create-outline"
          tint="green"
          title={t('addCards.single')}
          description={t('addCards.singleHint')}
          onPress={() => selectMethod('AddCard')}
        />
        <MenuRow
          icon="documents-outline"
          tint="yellow"
          title={t('batch.title')}
          description={t('addCards.batchHint')}
          onPress={() => selectMethod('BatchImport')}
        />
      </DividedRows>
    </Sheet>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/Section';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { useToast } from '@/contexts/ToastContext';
import { MAX_WORKSHEET_CARDS } from '@/domain/worksheet/renderWorksheet';
import { usePrintWorksheet } from '@/hooks/useWorksheet';

import { DeleteCardsDialog, MoveToColorPicker, MoveToListPicker } from './CardActions';

interface SelectionFooterProps {
  selectedIds: ReadonlySet<string>;
  worksheetTitle: string;
  onDone: () => void;
}

export function SelectionFooter({
  selectedIds,
  worksheetTitle,
  onDone,
}: SelectionFooterProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isShort } = useWindowLayout();
  const showToast = useToast();
  const printWorksheet = usePrintWorksheet(worksheetTitle);
  const [action, setAction] = useState<'moveToList' | 'delete' | null>(null);
  const cardIds = [...selectedIds];
  const overlayProps = { cardIds, onDone, onClose: () => setAction(null) };
  const buttonProps = { variant: 'link', disabled: cardIds.length === 0 } as const;

  function printSelection(): void {
    if (cardIds.length > MAX_WORKSHEET_CARDS) showToast(t('worksheet.tooManyCards'), 'error');
    else printWorksheet.run({ cardIds });
  }

  return (
    <View style={tw`w-full max-w-[560px] gap-1 self-center`}>
      {!isShort && <SectionLabel title={t('cardActions.moveToColor')} />}
      <MoveToColorPicker cardIds={cardIds} color={null} onDone={onDone} />
      <View style={tw`flex-row flex-wrap justify-around gap-x-3`}>
        <Button
          {...buttonProps}
          icon="albums-outline"
          label={t('cardActions.moveToList')}
          onPress={() => setAction('moveToList')}
        />
        <Button
          {...buttonProps}
          icon="print-outline"
          label={t('worksheet.printShort')}
          aria-label={t('worksheet.print')}
          isLoading={printWorksheet.isRunning}
          onPress={printSelection}
        />
        <Button
          {...buttonProps}
          icon="trash-outline"
          color="redLabel"
          label={t('common.delete')}
          onPress={() => setAction('delete')}
        />
      </View>
      {action === 'moveToList' && <MoveToListPicker {...overlayProps} listId={null} />}
      {action === 'delete' && <DeleteCardsDialog {...overlayProps} />}
    </View>
  );
}

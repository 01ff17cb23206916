import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { DividedRows } from '@/components/ui/Surface';
import { useTheme } from '@/contexts/ThemeContext';
import type { ListedCard } from '@/domain/card/card';

import { DeleteCardsDialog, MoveToColorPicker, MoveToListPicker } from './CardActions';

interface CardMenuProps {
  card: ListedCard;
  onSelectSeveral?: () => void;
  onClose: () => void;
}

export function CardMenu({ card, onSelectSeveral, onClose }: CardMenuProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [action, setAction] = useState<'moveToList' | 'delete' | null>(null);
  const actionProps = { cardIds: [card.id], onDone: onClose };

  function startSelection(): void {
    onClose();
    onSelectSeveral?.();
  }

  if (action === 'moveToList')
    return <MoveToListPicker {...actionProps} listId={card.listId} onClose={onClose} />;
  if (action === 'delete') return <DeleteCardsDialog {...actionProps} onClose={onClose} />;

  return (
    <Sheet title={card.answer} subtitle={card.cue} textKind="card" onClose={onClose}>
      <View style={tw`gap-2 pb-3`}>
        <SectionLabel title={t('cardActions.moveToColor')} />
        <MoveToColorPicker {...actionProps} color={card.color} />
      </View>
      <DividedRows>
        <MenuRow
          icon="albums-outline"
          title={t('cardActions.moveToList')}
          value={card.listName}
          onPress={() => setAction('moveToList')}
        />
        {onSelectSeveral && (
          <MenuRow
            icon="checkbox-outline"
            title={t('cardActions.selectSeveral')}
            onPress={startSelection}
          />
        )}
        <MenuRow
          icon="trash-outline"
          tint="red"
          title={t('cardActions.deleteCard')}
          onPress={() => setAction('delete')}
        />
      </DividedRows>
    </Sheet>
  );
}

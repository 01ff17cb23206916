import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoxIllustration } from '@/components/ui/BoxIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import type { CardColor } from '@/domain/card/color';

interface EmptyColorProps {
  color: CardColor;
  isSearching: boolean;
  onAddCards: () => void;
}

export function EmptyColor({ color, isSearching, onAddCards }: EmptyColorProps): ReactElement {
  const { t } = useTranslation();
  const colorName = t(`colors.${color}`);

  if (isSearching) {
    return (
      <EmptyState
        illustration={<BoxIllustration color={color} icon="search" />}
        title={t('cardBox.noMatchTitle', { color: colorName })}
        message={t('cardBox.noMatchMessage')}
      />
    );
  }

  return (
    <EmptyState
      illustration={<BoxIllustration color={color} icon={COLOR_ICONS[color]} />}
      title={t('cardBox.emptyTitle', { color: colorName })}
      message={t(`cardBox.emptyMessages.${color}`)}
    >
      {color === 'red' && (
        <Button variant="secondary" icon="add" label={t('cardBox.addWords')} onPress={onAddCards} />
      )}
    </EmptyState>
  );
}

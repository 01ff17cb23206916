import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CARD_TYPES, type CardType } from '@/domain/card/card';

interface CardTypeControlProps {
  value: CardType;
  onChange: (type: CardType) => void;
}

export function CardTypeControl(props: CardTypeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = CARD_TYPES.map((value) => ({
    value,
    label: t(`cardTypeLabels.${value}`),
  }));
  return <SegmentedControl label={t('cardForm.type')} options={options} {...props} />;
}

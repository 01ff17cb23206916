import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Caption, Typography } from '@/components/ui/Typography';
import { TINTS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { needsPinyin } from '@/domain/batch/batchHints';
import type { BatchRow } from '@/domain/batch/batchRow';
import type { CardType } from '@/domain/card/card';

import { STATUS_STYLES } from './statusStyles';

function describeStatus(t: TFunction, row: BatchRow): string {
  if (row.status === 'invalid') return t(`cardErrors.${row.reason}`);
  if (row.status !== 'duplicate') return t(`batch.statuses.${row.status}`);
  const lineNumber = row.originalLineNumber;
  return lineNumber === null ? t('cardForm.duplicateTitle') : t('batch.sameAsLine', { lineNumber });
}

/** The row's fields are separate props, so that `memo` skips the rows that a keystroke leaves equal. */
type PreviewRowProps = BatchRow & {
  type: CardType;
  isLast: boolean;
  onPress: (row: BatchRow) => void;
};

export const PreviewRow = memo(function PreviewRow({
  type,
  isLast,
  onPress,
  ...row
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { tint, icon } = STATUS_STYLES[row.status];
  const statusColor = TINTS[tint].foreground;
  const statusText = describeStatus(t, row);
  const labelParts = [
    t('batch.line', { lineNumber: row.lineNumber }),
    row.cue,
    row.answer,
    row.note,
    statusText,
  ];
  const cellProps = {
    variant: 'card',
    numberOfLines: 3,
    style: tw`flex-1 text-[16px] leading-[26px]`,
  } as const;

  return (
    <View
      style={tw`border-l border-r border-border bg-surface px-3 ${isLast ? 'rounded-b-2xl border-b' : ''}`}
    >
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onPress(row)}
        style={tw`min-h-11 justify-center border-t border-border py-2`}
      >
        <View style={tw`flex-row items-center gap-2`}>
          <Caption style={tw`min-w-6`}>{row.lineNumber}</Caption>
          {needsPinyin(row, type) ? (
            <Typography variant="control" color="primary" style={tw`flex-1`}>
              {t('batch.addPinyin')}
            </Typography>
          ) : (
            <Typography {...cellProps}>{row.cue}</Typography>
          )}
          {row.answer !== '' && <Typography {...cellProps}>{row.answer}</Typography>}
          <Icon name={icon} color={statusColor} />
        </View>
        {row.note !== null && (
          <Caption numberOfLines={2} style={tw`pl-8`}>
            {row.note}
          </Caption>
        )}
        {row.status !== 'valid' && (
          <Caption color={statusColor} style={tw`pl-8`}>
            {statusText}
          </Caption>
        )}
      </Touchable>
    </View>
  );
});

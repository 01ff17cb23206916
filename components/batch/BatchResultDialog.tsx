import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CountTile } from '@/components/ui/CountTile';
import { Dialog } from '@/components/ui/Dialog';
import { useTheme } from '@/contexts/ThemeContext';
import { COUNTED_STATUSES, type StatusCounts } from '@/domain/batch/batchRow';

import { STATUS_STYLES } from './statusStyles';

interface BatchResultDialogProps {
  counts: StatusCounts;
  onStartPractice: () => void;
  onExit: () => void;
  onClose: () => void;
}

export function BatchResultDialog({
  counts,
  onStartPractice,
  onExit,
  onClose,
}: BatchResultDialogProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasInvalidLines = counts.invalid > 0;
  return (
    <Dialog
      icon="checkmark"
      title={t('batch.resultTitle')}
      message={hasInvalidLines ? t('batch.invalidKept') : undefined}
      onClose={onClose}
    >
      <View style={tw`flex-row gap-2 pb-1`}>
        {COUNTED_STATUSES.map((status) => (
          <CountTile
            key={status}
            tint={STATUS_STYLES[status].tint}
            label={t(`batch.results.${status}`)}
            count={counts[status]}
          />
        ))}
      </View>
      <Button icon="play" label={t('home.start')} onPress={onStartPractice} />
      {hasInvalidLines ? (
        <Button variant="secondary" label={t('batch.fixInvalid')} onPress={onClose} />
      ) : (
        <Button variant="secondary" label={t('common.done')} onPress={onExit} />
      )}
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isOtherTypeLikely } from '@/domain/batch/batchHints';
import type { CardType } from '@/domain/card/card';
import type { BatchPreview } from '@/hooks/useBatchPreview';

interface BatchNoticeProps {
  type: CardType;
  preview: BatchPreview;
  onChangeType: (type: CardType) => void;
}

/** Explains the format while the box is empty, and points out lines of the other card type. */
export function BatchNotice({
  type,
  preview,
  onChangeType,
}: BatchNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (preview.rows.length === 0 && preview.limitError === null) {
    return <Notice icon="bulb-outline" message={t('batch.emptyHint')} />;
  }
  if (!isOtherTypeLikely(preview.rows, type)) return null;

  const otherType = type === 'zh' ? 'en' : 'zh';
  const typeName = t(`cardTypes.${otherType}`);
  return (
    <Notice
      icon="swap-horizontal"
      tint="yellow"
      message={t('batch.otherType', { type: typeName })}
      action={{
        label: t('batch.switchType', { type: typeName }),
        onPress: () => onChangeType(otherType),
      }}
    />
  );
}

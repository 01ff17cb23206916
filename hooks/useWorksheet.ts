import { useTranslation } from 'react-i18next';

import { printWorksheet, type WorksheetSource } from '@/services/worksheetService';

import { type Action, useAction, useServiceContext } from './useAction';

export function usePrintWorksheet(title: string): Action<WorksheetSource> {
  const { t } = useTranslation();
  const context = useServiceContext();
  return useAction(
    (source: WorksheetSource) =>
      printWorksheet(context, source, { ...t('worksheet', { returnObjects: true }), title }),
    'print',
  );
}

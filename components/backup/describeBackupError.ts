import type { TFunction } from 'i18next';

import { InvalidBackupError } from '@/domain/backup/backupErrors';

export function describeBackupError(t: TFunction, error: Error): string {
  if (!(error instanceof InvalidBackupError)) return t('backup.invalidReasons.unreadable');
  return t(`backup.invalidReasons.${error.reason}`, { detail: error.detail });
}

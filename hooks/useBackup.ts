import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { FileReference } from '@/adapters/adapters';
import { useAdapters } from '@/contexts/AdaptersContext';
import { countStoredRecords, getExportStatus } from '@/db/exportRepository';
import type { Backup, ImportMode, ImportReport, RecordCounts } from '@/domain/backup/backup';
import { isExportReminderDue } from '@/domain/backup/exportReminder';
import { deleteAllData, findSnapshot, importBackup, readBackup } from '@/services/backupService';
import { recoverDatabase } from '@/services/startupService';

import { type Action, useAction, useServiceContext, useWriteAction } from './useAction';
import { useCurrentHour } from './useCurrentHour';
import { STORED_DATA_KEY, UNCACHED, useDatabaseQuery } from './useDatabaseQuery';

export interface ProgressAction<Input, Result> extends Action<Input, Result> {
  /** From 0 to 1. */
  progress: number;
}

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery(['recordCounts'], countStoredRecords, UNCACHED);
}

export function useIsExportReminderDue(): boolean {
  const now = useCurrentHour();
  const { data: status } = useDatabaseQuery(['exportStatus'], getExportStatus);
  return status !== undefined && isExportReminderDue(status, now);
}

export function useSnapshot(): UseQueryResult<FileReference | null> {
  const { fileStore } = useAdapters();
  return useQuery({
    queryKey: [STORED_DATA_KEY, 'snapshot'],
    queryFn: () => findSnapshot(fileStore),
    subscribed: useIsFocused(),
  });
}

/** Returns a function that opens the system picker. A cancel does not call `onPicked`. */
export function usePickFile(onPicked: (file: FileReference) => void): () => void {
  const pickFile = useAction(useAdapters().fileStore.pickFile, 'openFile');
  return () => pickFile.run(undefined, (file) => file && onPicked(file));
}

/** The error is an `InvalidBackupError`. */
export function useBackupFile(file: FileReference): UseQueryResult<Backup> {
  const { fileStore } = useAdapters();
  return useQuery({
    queryKey: ['backupFile', file],
    queryFn: () => readBackup(fileStore, file),
    structuralSharing: false,
    gcTime: 0,
  });
}

export function useImportBackup(backup: Backup): ProgressAction<ImportMode, ImportReport> {
  const context = useServiceContext();
  const [progress, setProgress] = useState(0);
  const action = useWriteAction((mode: ImportMode) => {
    setProgress(0);
    return importBackup(context, backup, mode, setProgress);
  });
  return { ...action, progress };
}

export function useRecoverDatabase(): ProgressAction<Backup, void> {
  const adapters = useAdapters();
  const [progress, setProgress] = useState(0);
  return {
    ...useAction((backup: Backup) => recoverDatabase(adapters, backup, setProgress)),
    progress,
  };
}

export function useDeleteAllData(): Action {
  const context = useServiceContext();
  return useWriteAction(() => deleteAllData(context));
}

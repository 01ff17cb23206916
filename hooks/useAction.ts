import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/contexts/AdaptersContext';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import type { Transaction } from '@/db/database';
import { ExportSizeError } from '@/domain/backup/backupErrors';
import type { Translation } from '@/locales/en';
import type { ServiceContext } from '@/services/serviceContext';

import { STORED_DATA_KEY } from './useDatabaseQuery';

export interface Action<Input = void, Result = void> {
  /** Ignores a call while one is running, so that a double tap acts once. */
  run: (input: Input, onSuccess?: (result: Result) => void, onFailure?: () => void) => void;
  isRunning: boolean;
}

/** Wraps an operation that the user starts. A failure shows a toast and skips `onSuccess`. */
export function useAction<Input = void, Result = void>(
  operation: (input: Input) => Promise<Result>,
  errorKey: keyof Translation['errors'] = 'save',
): Action<Input, Result> {
  const { t } = useTranslation();
  const showToast = useToast();
  // `isPending` changes only at the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
  });

  function showError(error: unknown): void {
    const key = error instanceof ExportSizeError ? 'exportTooLarge' : errorKey;
    showToast(t(`errors.${key}`), 'error');
  }

  return {
    isRunning: isPending,
    run(input, onSuccess, onFailure) {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      void mutateAsync(input)
        .finally(() => {
          isRunningRef.current = false;
        })
        .then(onSuccess, (error: unknown) => {
          showError(error);
          onFailure?.();
        });
    },
  };
}

/** An action that changes stored data. The focused screen then reads its data again. */
export function useWriteAction<Input = void, Result = void>(
  writeData: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const queryClient = useQueryClient();
  return useAction(async (input: Input) => {
    try {
      return await writeData(input);
    } finally {
      // An operation that also changes files can fail after its commit.
      void queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY] });
    }
  });
}

export function useTransaction<Input = void, Result = void>(
  operation: (transaction: Transaction, input: Input) => Promise<Result>,
): Action<Input, Result> {
  const database = useDatabase();
  return useWriteAction((input: Input) =>
    database.runTransaction((transaction) => operation(transaction, input)),
  );
}

export function useServiceContext(): ServiceContext {
  return { ...useAdapters(), database: useDatabase() };
}

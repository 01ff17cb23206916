import { useState } from 'react';

import { exportBackup } from '@/services/backupService';

import { useAction, useServiceContext } from './useAction';
import { useUpdateSettings } from './useSettings';

export interface ExportFlow {
  /** From 0 to 1 while the file is prepared, and null otherwise. */
  progress: number | null;
  /** True while the app asks whether the file was saved. */
  isConfirming: boolean;
  startExport: () => void;
  confirmSaved: () => void;
  dismissPrompt: () => void;
}

/** The share sheet does not report a cancel, so only the parent's answer sets `lastExportedAt`. */
export function useExportFlow(): ExportFlow {
  const context = useServiceContext();
  const updateSettings = useUpdateSettings();
  const [progress, setProgress] = useState(0);
  const [exportedAt, setExportedAt] = useState<string | null>(null);
  const shareBackup = useAction(() => exportBackup(context, setProgress), 'share');
  const dismissPrompt = (): void => setExportedAt(null);

  return {
    progress: shareBackup.isRunning ? progress : null,
    isConfirming: exportedAt !== null,
    startExport() {
      setProgress(0);
      shareBackup.run(undefined, setExportedAt);
    },
    confirmSaved: () => updateSettings.run({ lastExportedAt: exportedAt }, dismissPrompt),
    dismissPrompt,
  };
}

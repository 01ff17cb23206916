import { isListInScope } from '@/domain/list/scope';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

import type { Reader, Transaction } from './database';

interface SettingsRow extends Omit<Settings, 'onboardingDone' | 'lastScopeListIds'> {
  onboardingDone: number;
  lastScopeListIds: string;
}

export async function getSettings(reader: Reader): Promise<Settings> {
  const [row] = await reader.selectRows<SettingsRow>(
    `SELECT uiLanguage, roundSize, onboardingDone, lastScopeListIds, appearance, lastExportedAt
     FROM Settings`,
  );
  if (row === undefined) return DEFAULT_SETTINGS;
  return {
    ...row,
    onboardingDone: row.onboardingDone === 1,
    lastScopeListIds: JSON.parse(row.lastScopeListIds) as string[],
  };
}

/** Applies `changes`, and removes the IDs of deleted lists from the scope. */
export async function updateSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = { ...(await getSettings(transaction)), ...changes };
  await transaction.runStatement(
    `INSERT OR REPLACE INTO Settings
       (id, uiLanguage, roundSize, onboardingDone, appearance, lastExportedAt, lastScopeListIds)
     SELECT 1, ?, ?, ?, ?, ?, json_group_array(DISTINCT value)
     FROM json_each(?) WHERE value IN (SELECT id FROM StudyList)`,
    [
      settings.uiLanguage,
      settings.roundSize,
      Number(settings.onboardingDone),
      settings.appearance,
      settings.lastExportedAt,
      JSON.stringify(settings.lastScopeListIds),
    ],
  );
}

export async function pruneScope(transaction: Transaction): Promise<void> {
  await updateSettings(transaction, {});
}

export async function addListToScope(transaction: Transaction, listId: string): Promise<void> {
  const { lastScopeListIds } = await getSettings(transaction);
  if (isListInScope(lastScopeListIds, listId)) return;
  await updateSettings(transaction, { lastScopeListIds: [...lastScopeListIds, listId] });
}

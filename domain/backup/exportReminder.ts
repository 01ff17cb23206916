import { differenceInDays } from 'date-fns/differenceInDays';

const REMINDER_INTERVAL_DAYS = 14;

export interface ExportStatus {
  lastExportedAt: string | null;
  firstCardCreatedAt: string | null;
  /** True when a card was added, edited or rated after the last export. */
  hasUnexportedChange: boolean;
}

export function isExportReminderDue(status: ExportStatus, now: Date): boolean {
  const intervalStart = status.lastExportedAt ?? status.firstCardCreatedAt;
  if (intervalStart === null || !status.hasUnexportedChange) return false;
  return differenceInDays(now, intervalStart) >= REMINDER_INTERVAL_DAYS;
}

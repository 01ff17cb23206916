import type { Card } from '@/domain/card/card';
import type { StudyList } from '@/domain/list/list';
import type { Session, SessionItem } from '@/domain/round/session';
import type { Settings } from '@/domain/settings/settings';

export const BACKUP_FORMAT = 'three-color-cards';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

export interface StudyRecords {
  lists: StudyList[];
  cards: Card[];
  sessions: Session[];
  sessionItems: SessionItem[];
}

export interface Backup extends StudyRecords {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  exportedAt: string;
  settings: Settings;
}

export type ImportMode = 'merge' | 'replace';

/** The record kinds that the app counts for the parent. */
export const COUNTED_RECORD_KINDS = ['lists', 'cards', 'sessions'] as const;
export type RecordCounts = Record<(typeof COUNTED_RECORD_KINDS)[number], number>;

export interface ImportReport {
  added: RecordCounts;
  skipped: RecordCounts;
  droppedCardCount: number;
  droppedItemCount: number;
}

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export function countRecords({ lists, cards, sessions }: StudyRecords): RecordCounts {
  return { lists: lists.length, cards: cards.length, sessions: sessions.length };
}

export function hasRecords(counts: RecordCounts): boolean {
  return COUNTED_RECORD_KINDS.some((kind) => counts[kind] > 0);
}

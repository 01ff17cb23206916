import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type StudyRecords,
} from '@/domain/backup/backup';
import type { Card } from '@/domain/card/card';
import type { CardColor } from '@/domain/card/color';
import type { StudyList } from '@/domain/list/list';
import type { Session, SessionItem } from '@/domain/round/session';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

const CREATED_AT = '2027-01-04T15:00:00.000Z';

export function buildList(overrides: Partial<StudyList> = {}): StudyList {
  return {
    id: 'list-1',
    name: 'Week 3',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: 'card-1',
    listId: 'list-1',
    type: 'zh',
    cue: 'shān',
    answer: '山',
    note: null,
    color: 'red',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    lastReviewedAt: null,
    reviewCount: 0,
    redCount: 0,
    ...overrides,
  };
}

/** Returns English cards whose ID and answer are `red-1`, `red-2` and so on. */
export function buildCards(count: number, color: CardColor, overrides: Partial<Card> = {}): Card[] {
  return Array.from({ length: count }, (_, index) => {
    const id = `${color}-${index + 1}`;
    return buildCard({ id, color, type: 'en', cue: `词${index + 1}`, answer: id, ...overrides });
  });
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    startedAt: '2027-01-07T23:55:00.000Z',
    endedAt: '2027-01-07T23:59:20.000Z',
    listIds: ['list-1'],
    listNameSnapshots: ['Week 3'],
    plannedSize: 1,
    status: 'completed',
    ...overrides,
  };
}

export function buildSessionItem(overrides: Partial<SessionItem> = {}): SessionItem {
  return {
    id: 'item-1',
    sessionId: 'session-1',
    cardId: 'card-1',
    order: 0,
    cueSnapshot: 'shān',
    answerSnapshot: '山',
    fromColor: 'red',
    toColor: 'yellow',
    ratedAt: '2027-01-07T23:56:00.000Z',
    ...overrides,
  };
}

export interface Seed extends Partial<StudyRecords> {
  settings?: Partial<Settings>;
}

/** A seed with cards and without lists gets the list "Week 3". */
export function buildBackup({ settings, ...records }: Seed = {}): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: '2027-01-05T01:12:00.000Z',
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings },
    lists: records.cards ? [buildList()] : [],
    cards: [],
    sessions: [],
    sessionItems: [],
    ...records,
  };
}

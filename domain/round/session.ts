import type { CardColor, ColorCounts } from '@/domain/card/color';

export const SESSION_STATUSES = ['in_progress', 'completed', 'ended_early'] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface Session {
  id: string;
  startedAt: string;
  endedAt: string | null;
  listIds: string[];
  /** The names of `listIds`, in the same order, when the session started. */
  listNameSnapshots: string[];
  plannedSize: number;
  status: SessionStatus;
}

export interface SessionItem {
  id: string;
  sessionId: string;
  cardId: string;
  order: number;
  cueSnapshot: string;
  answerSnapshot: string;
  fromColor: CardColor;
  toColor: CardColor | null;
  ratedAt: string | null;
}

export interface Rating {
  id: string;
  toColor: CardColor;
  ratedAt: string;
}

/** A session with the number of ratings in each color. */
export interface SessionSummary
  extends Omit<Session, 'listIds' | 'listNameSnapshots'>, ColorCounts {
  /** Null for a deleted list without a snapshot. */
  listNames: (string | null)[];
}

export interface SessionDetail extends SessionSummary {
  items: SessionItem[];
}

/** The result is never negative, even when the device clock was set back during the session. */
export function getDurationSeconds(session: Pick<Session, 'startedAt' | 'endedAt'>): number {
  const { startedAt, endedAt } = session;
  const durationMs = Date.parse(endedAt ?? startedAt) - Date.parse(startedAt);
  return Math.max(0, Math.round(durationMs / 1000));
}

export function hasChangedColor({ fromColor, toColor }: SessionItem): boolean {
  return toColor !== null && toColor !== fromColor;
}

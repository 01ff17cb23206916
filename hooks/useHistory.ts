import type { UseQueryResult } from '@tanstack/react-query';

import {
  countRatedSessions,
  deleteSession,
  getActivity,
  getSessionDetail,
  getSessionPage,
} from '@/db/historyRepository';
import { type DayActivity, getActivityIntervals, getDayInterval } from '@/domain/history/activity';
import type { SessionDetail, SessionSummary } from '@/domain/round/session';

import { type Action, useTransaction } from './useAction';
import { useCurrentHour } from './useCurrentHour';
import { type PagedQuery, useDatabaseQuery, usePagedQuery } from './useDatabaseQuery';

export function useSessionPages(): PagedQuery<SessionSummary> {
  return usePagedQuery(['sessionPages'], getSessionPage);
}

/** The data is null after the session is deleted. */
export function useSessionDetail(sessionId: string): UseQueryResult<SessionDetail | null> {
  return useDatabaseQuery(['session', sessionId], (reader) => getSessionDetail(reader, sessionId));
}

export function useActivity(): UseQueryResult<DayActivity[]> {
  const intervals = getActivityIntervals(useCurrentHour());
  return useDatabaseQuery(['activity', intervals], (reader) => getActivity(reader, intervals));
}

export function useTodayRoundCount(): UseQueryResult<number> {
  const today = getDayInterval(useCurrentHour());
  return useDatabaseQuery(['roundCount', today], (reader) => countRatedSessions(reader, today));
}

export function useDeleteSession(): Action<string> {
  return useTransaction(deleteSession);
}

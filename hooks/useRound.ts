import { useQueryClient } from '@tanstack/react-query';

import { useDatabase } from '@/contexts/DatabaseContext';
import {
  correctRating,
  quitSession,
  rateSessionItem,
  type RatingRequest,
  startSession,
} from '@/db/sessionRepository';
import { updateSettings } from '@/db/settingsRepository';
import type { CardColor } from '@/domain/card/color';
import type { Round, RoundRequest } from '@/domain/round/round';
import { beginRound } from '@/store/roundStore';

import { type Action, useAction, useTransaction } from './useAction';
import { STORED_DATA_KEY } from './useDatabaseQuery';

/** Returns a function that stores the session and its scope, then fills the round store. */
export function useStartRound(request: RoundRequest, onStarted: () => void): () => void {
  const createSession = useTransaction(async (transaction) => {
    await updateSettings(transaction, { lastScopeListIds: request.listIds });
    return startSession(transaction, request);
  });

  function handleSession(round: Round | null): void {
    if (round === null) return;
    beginRound(round);
    onStarted();
  }

  return () => createSession.run(undefined, handleSession);
}

/** Practice shows no stored data, so a rating marks it stale without reading any of it again. */
export function useRateSessionItem(): Action<RatingRequest, string | null> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useAction(async (request: RatingRequest) => {
    const nextItemId = await database.runTransaction((transaction) =>
      rateSessionItem(transaction, request),
    );
    await queryClient.invalidateQueries({ queryKey: [STORED_DATA_KEY], refetchType: 'none' });
    return nextItemId;
  });
}

export function useQuitSession(): Action<string> {
  return useTransaction(quitSession);
}

export function useCorrectRating(sessionItemId: string): Action<CardColor> {
  return useTransaction((transaction, color: CardColor) =>
    correctRating(transaction, sessionItemId, color),
  );
}

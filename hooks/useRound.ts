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

import { type Action, useTransaction } from './useAction';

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

export function useRateSessionItem(): Action<RatingRequest, string | null> {
  return useTransaction(rateSessionItem);
}

export function useQuitSession(): Action<string> {
  return useTransaction(quitSession);
}

export function useCorrectRating(sessionItemId: string): Action<CardColor> {
  return useTransaction((transaction, color: CardColor) =>
    correctRating(transaction, sessionItemId, color),
  );
}

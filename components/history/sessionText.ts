import type { TFunction } from 'i18next';

import { getTotalCount } from '@/domain/card/color';
import type { SessionSummary } from '@/domain/round/session';

export function formatListNames(t: TFunction, { listNames }: SessionSummary): string {
  const names = listNames.map((name) => name ?? t('history.deletedList'));
  return names.join(t('common.separator')) || t('home.allLists');
}

/** Returns "10 cards", or "4 of 10 cards" when some are unrated. */
export function formatCardCount(t: TFunction, session: SessionSummary): string {
  const ratedCount = getTotalCount(session);
  return ratedCount < session.plannedSize
    ? t('history.partialCards', { ratedCount, count: session.plannedSize })
    : t('counts.cards', { count: ratedCount });
}

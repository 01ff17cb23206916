import type { TFunction } from 'i18next';

import type { ListSummary } from '@/domain/list/list';

/** Returns the list's name or "3 lists". Returns null for the scope of all lists. */
export function getScopeName(t: TFunction, lists: ListSummary[], scope: string[]): string | null {
  if (scope.length > 1) return t('counts.lists', { count: scope.length });
  return lists.find((list) => list.id === scope[0])?.name ?? null;
}

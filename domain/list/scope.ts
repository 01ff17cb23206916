// A scope is an array of list IDs. The empty scope means all lists.
import { addCounts, type ColorCounts, ZERO_COUNTS } from '@/domain/card/color';

import type { ListSummary } from './list';

export function getScopeLists(lists: ListSummary[], scope: string[]): ListSummary[] {
  const listIds = new Set(scope);
  return scope.length === 0 ? lists : lists.filter((list) => listIds.has(list.id));
}

export function getScopeCounts(lists: ListSummary[], scope: string[]): ColorCounts {
  return getScopeLists(lists, scope).reduce(addCounts, ZERO_COUNTS);
}

export function isListInScope(scope: string[], listId: string): boolean {
  return scope.length === 0 || scope.includes(listId);
}

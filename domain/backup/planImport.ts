import type { StudyList } from '@/domain/list/list';
import { findUnusedListName, getListNameKey } from '@/domain/list/listName';

import { countRecords, type ImportReport, type StudyRecords } from './backup';

/** The unique keys of the records that the device already has. */
export interface ExistingKeys {
  listNameKeys: ReadonlySet<string>;
  listIds: ReadonlySet<string>;
  cardIds: ReadonlySet<string>;
  sessionIds: ReadonlySet<string>;
  sessionItemIds: ReadonlySet<string>;
}

export interface ImportPlan {
  newRecords: StudyRecords;
  report: ImportReport;
}

function renameCollidingLists(lists: StudyList[], nameKeys: ReadonlySet<string>): StudyList[] {
  const usedNameKeys = new Set(nameKeys);
  return lists.map((list) => {
    const name = findUnusedListName(list.name, usedNameKeys);
    usedNameKeys.add(getListNameKey(name));
    return { ...list, name };
  });
}

/** Decides which records of `file` to insert beside the `existing` ones. */
export function planImport(file: StudyRecords, existing: ExistingKeys): ImportPlan {
  const listIds = new Set([...existing.listIds, ...file.lists.map(({ id }) => id)]);
  const sessionIds = new Set([...existing.sessionIds, ...file.sessions.map(({ id }) => id)]);
  const cardsWithList = file.cards.filter((card) => listIds.has(card.listId));
  const itemsWithSession = file.sessionItems.filter((item) => sessionIds.has(item.sessionId));

  const newLists = file.lists.filter(({ id }) => !existing.listIds.has(id));
  const newRecords = {
    lists: renameCollidingLists(newLists, existing.listNameKeys),
    cards: cardsWithList.filter(({ id }) => !existing.cardIds.has(id)),
    sessions: file.sessions.filter(({ id }) => !existing.sessionIds.has(id)),
    sessionItems: itemsWithSession.filter(
      (item) => !existing.sessionIds.has(item.sessionId) && !existing.sessionItemIds.has(item.id),
    ),
  };

  const added = countRecords(newRecords);
  return {
    newRecords,
    report: {
      added,
      skipped: {
        lists: file.lists.length - added.lists,
        cards: cardsWithList.length - added.cards,
        sessions: file.sessions.length - added.sessions,
      },
      droppedCardCount: file.cards.length - cardsWithList.length,
      droppedItemCount: file.sessionItems.length - itemsWithSession.length,
    },
  };
}

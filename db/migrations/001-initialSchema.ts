export const INITIAL_SCHEMA = `
CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  uiLanguage TEXT NOT NULL CHECK (uiLanguage IN ('en', 'zh-Hans')),
  roundSize INTEGER NOT NULL CHECK (roundSize BETWEEN 1 AND 50),
  onboardingDone INTEGER NOT NULL CHECK (onboardingDone IN (0, 1)),
  lastScopeListIds TEXT NOT NULL,
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  lastExportedAt TEXT
);

CREATE TABLE StudyList (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE
);

-- insertionOrder is the rowid, named so that an index can list it before another column.
CREATE TABLE Card (
  insertionOrder INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  listId TEXT NOT NULL REFERENCES StudyList (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('zh', 'en')),
  cue TEXT NOT NULL CHECK (length(cue) BETWEEN 1 AND 200),
  answer TEXT NOT NULL CHECK (length(answer) BETWEEN 1 AND 200),
  note TEXT CHECK (length(note) <= 500),
  color TEXT NOT NULL CHECK (color IN ('red', 'yellow', 'green')),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  lastReviewedAt TEXT,
  reviewCount INTEGER NOT NULL CHECK (reviewCount >= 0),
  redCount INTEGER NOT NULL CHECK (redCount >= 0),
  duplicateKey TEXT NOT NULL,
  searchKey TEXT NOT NULL
);

-- Each sort order has one index for all cards and one for a single list.
-- With searchKey in CardByCreationTime, a search reads the table only for its matches.
CREATE INDEX CardByReviewTime ON Card (color, lastReviewedAt);
CREATE INDEX CardByListReviewTime ON Card (listId, color, lastReviewedAt);
CREATE INDEX CardByCreationTime ON Card (color, createdAt, insertionOrder, searchKey);
CREATE INDEX CardByListCreationTime ON Card (listId, color, createdAt);
CREATE INDEX CardByRedCount ON Card (color, redCount);
CREATE INDEX CardByListRedCount ON Card (listId, color, redCount);
CREATE INDEX MissedCard ON Card (redCount) WHERE redCount > 0;
CREATE INDEX CardByDuplicateKey ON Card (listId, duplicateKey);

CREATE TABLE Session (
  id TEXT NOT NULL PRIMARY KEY,
  startedAt TEXT NOT NULL,
  endedAt TEXT,
  listIds TEXT NOT NULL,
  listNameSnapshots TEXT NOT NULL,
  plannedSize INTEGER NOT NULL CHECK (plannedSize >= 0),
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'completed', 'ended_early'))
);

CREATE INDEX SessionByStartTime ON Session (startedAt);
CREATE INDEX SessionInProgress ON Session (status) WHERE status = 'in_progress';

-- cardId has no foreign key, because history outlives its cards.
CREATE TABLE SessionItem (
  id TEXT NOT NULL PRIMARY KEY,
  sessionId TEXT NOT NULL REFERENCES Session (id) ON DELETE CASCADE,
  cardId TEXT NOT NULL,
  "order" INTEGER NOT NULL CHECK ("order" >= 0),
  cueSnapshot TEXT NOT NULL,
  answerSnapshot TEXT NOT NULL,
  fromColor TEXT NOT NULL CHECK (fromColor IN ('red', 'yellow', 'green')),
  toColor TEXT CHECK (toColor IN ('red', 'yellow', 'green')),
  ratedAt TEXT
);

CREATE INDEX SessionItemBySession ON SessionItem (sessionId, "order");
CREATE INDEX SessionItemByCard ON SessionItem (cardId);
CREATE INDEX SessionItemByRatingTime ON SessionItem (ratedAt) WHERE ratedAt IS NOT NULL;
`;

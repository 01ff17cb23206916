import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { CARD_TYPES } from '@/domain/card/card';
import { CARD_COLORS } from '@/domain/card/color';
import { findCardError } from '@/domain/card/validateCard';
import { validateListName } from '@/domain/list/listName';
import { SESSION_STATUSES } from '@/domain/round/session';
import {
  APPEARANCES,
  DEFAULT_SETTINGS,
  LANGUAGES,
  MAX_ROUND_SIZE,
  MIN_ROUND_SIZE,
} from '@/domain/settings/settings';
import { normalizeText } from '@/domain/text/normalizeText';

import { BACKUP_FORMAT, BACKUP_VERSION } from './backup';

const ISO_TIMESTAMP =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])[T ](?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|[+-][01]\d:?[0-5]\d)$/;
const STORED_TIMESTAMP_SUFFIX = /T.{8}\.\d{3}Z$/;

/** Rejects February 30 without parsing each of a large backup's timestamps. */
function isCalendarDate(timestamp: string): boolean {
  const day = Number(timestamp.slice(8, 10));
  return day <= 28 || day <= getDaysInMonth(`${timestamp.slice(0, 8)}15`);
}

/** Timestamps are stored in one UTC format, so that SQL compares them as text. */
function convertToUtc(timestamp: string): string {
  return STORED_TIMESTAMP_SUFFIX.test(timestamp) ? timestamp : parseISO(timestamp).toISOString();
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
const textSchema = v.pipe(v.string(), v.transform(normalizeText));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const colorSchema = v.picklist(CARD_COLORS);
const timestampSchema = v.pipe(
  v.string(),
  v.regex(ISO_TIMESTAMP),
  v.check(isCalendarDate),
  v.transform(convertToUtc),
);

export const settingsSchema = v.object({
  uiLanguage: v.picklist(LANGUAGES),
  roundSize: v.pipe(countSchema, v.minValue(MIN_ROUND_SIZE), v.maxValue(MAX_ROUND_SIZE)),
  onboardingDone: v.boolean(),
  lastScopeListIds: v.array(idSchema),
  appearance: v.nullish(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
  lastExportedAt: v.nullish(timestampSchema, null),
});

const listSchema = v.object({
  id: idSchema,
  name: v.pipe(
    textSchema,
    v.check((name) => validateListName(name, []) === null),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const cardSchema = v.pipe(
  v.object({
    id: idSchema,
    listId: idSchema,
    type: v.picklist(CARD_TYPES),
    cue: textSchema,
    answer: textSchema,
    note: v.pipe(
      v.nullish(textSchema, ''),
      v.transform((note) => note || null),
    ),
    color: colorSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    lastReviewedAt: v.nullish(timestampSchema, null),
    reviewCount: countSchema,
    redCount: countSchema,
  }),
  v.check((card) => findCardError(card) === null),
);

const sessionSchema = v.object({
  id: idSchema,
  startedAt: timestampSchema,
  endedAt: v.nullish(timestampSchema, null),
  listIds: v.array(idSchema),
  listNameSnapshots: v.nullish(v.array(v.string()), []),
  plannedSize: countSchema,
  status: v.picklist(SESSION_STATUSES),
});

const sessionItemSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  cardId: idSchema,
  order: countSchema,
  cueSnapshot: v.string(),
  answerSnapshot: v.string(),
  fromColor: colorSchema,
  toColor: v.nullish(colorSchema, null),
  ratedAt: v.nullish(timestampSchema, null),
});

/** `format` and `version` come first, so that their errors are reported before any other. */
export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema,
  lists: v.array(listSchema),
  cards: v.array(cardSchema),
  sessions: v.array(sessionSchema),
  sessionItems: v.array(sessionItemSchema),
});

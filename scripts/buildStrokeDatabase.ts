// Converts hanzi-writer-data into the bundled stroke database.
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { encodeStrokes } from '@/domain/strokes/strokeCodec';
import type { CharacterStrokes } from '@/domain/strokes/strokes';
import { countCodePoints } from '@/domain/text/normalizeText';

const SOURCE_DIRECTORY = 'node_modules/hanzi-writer-data';
const OUTPUT_DIRECTORY = 'assets/strokes';
const LICENSE_FILE_NAME = 'ARPHICPL.TXT';

/**
 * The zero-based source index of each stroke, for characters whose source order is wrong.
 * Model-labelled from rendered strokes, after reports 95, 96 and 80 in skishore/makemeahanzi.
 */
const CORRECTED_ORDERS: Partial<Record<string, number[]>> = {
  肠: [0, 1, 2, 3, 5, 4, 6],
  翰: [0, 1, 2, 3, 4, 5, 6, 7, 11, 14, 10, 8, 9, 13, 15, 12],
  瀚: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 14, 17, 13, 11, 12, 16, 18, 15],
};

/** The Arphic Public License requires a modified file to state how and when it was changed. */
const MODIFICATION_NOTICE = `Derived from hanzi-writer-data 2.0.1, which is derived from Make Me a Hanzi and from fonts copyright (C) 1999 Arphic Technology Co., Ltd. Modified on ${new Date().toISOString().slice(0, 10)}: converted to deflated JSON rows in SQLite, radical stroke indexes removed, and the stroke order of ${Object.keys(CORRECTED_ORDERS).join(', ')} corrected. This file is available under the Arphic Public License; see ${LICENSE_FILE_NAME}.`;

function reorderItems<Item>(items: Item[], order: number[] | undefined): Item[] {
  return order?.flatMap((index) => items.slice(index, index + 1)) ?? items;
}

function readStrokes(character: string): CharacterStrokes {
  const json = readFileSync(path.join(SOURCE_DIRECTORY, `${character}.json`), 'utf8');
  const { strokes, medians } = JSON.parse(json) as CharacterStrokes;
  const order = CORRECTED_ORDERS[character];
  return { strokes: reorderItems(strokes, order), medians: reorderItems(medians, order) };
}

async function buildStrokeDatabase(): Promise<void> {
  const { Database } = await initSqlJs();
  const database = new Database();
  // Large pages waste less space on rows of about 1.5 KB.
  database.run(`
    PRAGMA page_size = 32768;
    CREATE TABLE Notice (text TEXT NOT NULL);
    CREATE TABLE Glyph (codePoint INTEGER PRIMARY KEY, data BLOB NOT NULL);
  `);
  database.run('INSERT INTO Notice VALUES (?)', [MODIFICATION_NOTICE]);

  const characters = readdirSync(SOURCE_DIRECTORY)
    .map((fileName) => path.basename(fileName, '.json'))
    .filter((name) => countCodePoints(name) === 1);
  for (const character of characters) {
    database.run('INSERT INTO Glyph VALUES (unicode(?), ?)', [
      character,
      encodeStrokes(readStrokes(character)),
    ]);
  }
  database.run('VACUUM');

  const bytes = database.export();
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'strokes-v1.db'), bytes);
  copyFileSync(
    path.join(SOURCE_DIRECTORY, LICENSE_FILE_NAME),
    path.join(OUTPUT_DIRECTORY, LICENSE_FILE_NAME),
  );
  console.log(`Wrote characterCount=${characters.length}, byteCount=${bytes.length}`);
}

void buildStrokeDatabase();

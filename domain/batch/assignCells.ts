import type { CardFields, CardType } from '@/domain/card/card';
import { getSearchTerm } from '@/domain/card/cardKeys';
import { hasToneNumber } from '@/domain/pinyin/convertToneNumbers';
import { isPinyinWithToneMarks, isSyllable } from '@/domain/pinyin/syllables';
import { hasToneMark } from '@/domain/pinyin/toneMarks';
import { getHanCharacters } from '@/domain/text/script';

import {
  isAnnotation,
  isChinese,
  isLatin,
  isLabel,
  TRAILING_BRACKETS,
  TRAILING_PARTS_OF_SPEECH,
} from './cellKinds';

const TRADITIONAL_FORM = / ?\[[^\]a-z]+\]$/i;
const TRAILING_PHONETICS = /(?: \/[^/]+\/|\[[^\]]+\])$/;

export function joinNote(cells: (string | null)[]): string | null {
  return cells.filter(Boolean).join('; ') || null;
}

function hasTone(cell: string): boolean {
  return isPinyinWithToneMarks(cell) || hasToneNumber(cell);
}

/** Matches `ping guo` for 苹果. One toneless syllable may be English: `long`, `you`, `song`. */
function isTonelessPinyin(cell: string, chineseCell = ''): boolean {
  const words = cell.split(' ');
  const characterCount = getHanCharacters(chineseCell).length;
  return words.length > 1 && words.length === characterCount && words.every(isSyllable);
}

/** Excludes a label column, unless it is one of only two cells and so the word itself. */
function getCandidates(cells: string[]): string[] {
  const candidates = cells.filter((cell) => !isLabel(cell));
  return candidates.length >= 2 ? candidates : cells;
}

/** Returns the cell that meets the earliest of `preferences`, or else the first cell. */
function chooseCell(
  cells: string[],
  preferences: ((cell: string) => boolean)[],
): string | undefined {
  // Most lines have one candidate, and the Pinyin checks are the slowest part of parsing.
  if (cells.length === 1) return cells[0];
  const metPreference = preferences.find((isPreferred) => cells.some(isPreferred));
  return metPreference ? cells.find(metPreference) : cells[0];
}

/** For cells of one script the order is `cue|answer`. A single cell leaves one field empty. */
function assignByPosition(cells: string[], type: CardType): CardFields {
  const [first = '', second, ...noteCells] = cells;
  if (second !== undefined) return { cue: first, answer: second, note: joinNote(noteCells) };
  const isAnswer = isChinese(first) === (type === 'zh');
  return { cue: isAnswer ? '' : first, answer: isAnswer ? first : '', note: null };
}

/** Drops the traditional form of `马[馬]`, and makes the Pinyin of `马 (mǎ)` its own cell. */
function splitChineseCell(cell: string): string[] {
  if (!isChinese(cell)) return [cell];
  const [, word = '', bracketedText = ''] = TRAILING_BRACKETS.exec(cell) ?? [];
  const hasPinyin = !isChinese(bracketedText) && hasTone(bracketedText);
  return hasPinyin ? [word.trim(), bracketedText] : [cell.replace(TRADITIONAL_FORM, '')];
}

/** Dictionary tables put the traditional form between the simplified form and the other columns. */
function findTraditionalColumn(cells: string[], answer: string): string | undefined {
  const nextCell = cells.slice(0, -1)[cells.indexOf(answer) + 1];
  return nextCell?.length === answer.length && isChinese(nextCell) ? nextCell : undefined;
}

/** Matches a table row such as `山坡|池塘|蜜蜂`, in which no word is the cue of another. */
function isRowOfWords(cells: string[]): boolean {
  return cells.length > 2 && cells.every((cell) => /^\p{Script=Han}{1,4}$/u.test(cell));
}

function assignChineseCard(rawCells: string[]): CardFields {
  const cells = [...new Set(rawCells.flatMap(splitChineseCell))];
  if (isRowOfWords(cells)) return { cue: '', answer: cells.join('、'), note: null };
  const candidates = getCandidates(cells);
  const answer = candidates.find(isChinese);
  const cue = chooseCell(candidates.filter(isLatin), [
    isPinyinWithToneMarks,
    hasToneNumber,
    hasToneMark,
    (cell) => isTonelessPinyin(cell, answer),
  ]);
  if (answer === undefined || cue === undefined) return assignByPosition(cells, 'zh');

  const usedCells = [cue, answer, findTraditionalColumn(cells, answer)];
  const noteCells = cells
    .filter((cell) => !usedCells.includes(cell))
    .filter((cell) => !hasToneNumber(cell) || getSearchTerm(cell) !== getSearchTerm(cue));
  // Dictionaries bracket Pinyin, and Pleco marks a separable verb with `//`.
  return {
    cue: cue.replace(/^\[(.+)\]$/, '$1').replace('//', ''),
    answer,
    note: joinNote(noteCells),
  };
}

/** Splits `apple /ˈæpl/ n.` into the word and its annotations. */
function splitAnnotations(cell: string): string[] {
  const [firstWord = ''] = cell.split(' ');
  if (!isLatin(cell) || isAnnotation(firstWord)) return [cell];
  const match = TRAILING_PARTS_OF_SPEECH.exec(cell) ?? TRAILING_PHONETICS.exec(cell);
  if (match === null || match.index === 0) return [cell];
  return [...splitAnnotations(cell.slice(0, match.index).trim()), match[0].trim()];
}

function assignEnglishCard(rawCells: string[]): CardFields {
  const cells = [...new Set(rawCells.flatMap(splitAnnotations))];
  const words = cells.filter((cell) => !isAnnotation(cell));
  const candidates = getCandidates(words);
  const cue = candidates.find(isChinese);
  const answer = chooseCell(candidates.filter(isLatin), [
    (cell) => !hasTone(cell) && !isTonelessPinyin(cell, cue),
  ]);
  if (cue === undefined || answer === undefined) {
    const noteCells = [...words.slice(2), ...cells.filter(isAnnotation)];
    return { ...assignByPosition(words, 'en'), note: joinNote(noteCells) };
  }

  return { cue, answer, note: joinNote(cells.filter((cell) => cell !== cue && cell !== answer)) };
}

/** Chooses the cue and the answer by script, in any column order. The other cells form the note. */
export function assignCells(cells: string[], type: CardType): CardFields {
  return type === 'zh' ? assignChineseCard(cells) : assignEnglishCard(cells);
}

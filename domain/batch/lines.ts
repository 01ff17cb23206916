import { normalizeText, normalizeUnicode } from '@/domain/text/normalizeText';

import { stripListMarkup } from './listMarkup';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/g;
const QUOTED_FIELD = /(?<=^|[,;\t])"[^"\t|]*(?:""[^"\t|]*)*"(?=[,;\t]|$)/gm;
/** `sep=` is the delimiter declaration that Excel reads. */
const COMMENT = /^\s*(?:#|\/\/|sep=.$)/;
const TABLE_RULE = /^(?=.*[-=_*—])[-=_*—+:|｜\s]{3,}$/;
const ROW_NUMBER = /^[\d０-９]+[.．、]?$/;
const QUOTED_CELL = /^"[^"]*(?:""[^"]*)*"$/;

/** A line break inside a quoted spreadsheet cell does not end the line. */
export function splitLines(text: string): string[] {
  return normalizeUnicode(text)
    .replace(LINE_BREAK, '\n')
    .replace(QUOTED_FIELD, (field) => field.replaceAll('\n', ' '))
    .split('\n');
}

export function isHeading(line: string): boolean {
  return COMMENT.test(line) || TABLE_RULE.test(line);
}

export function hasSeparator(line: string): boolean {
  return /[\t|｜]/.test(line.trim());
}

/** Spreadsheets quote a cell that contains a quote, and double the inner quotes. */
export function parseCell(rawCell: string): string {
  const cell = normalizeText(rawCell);
  return QUOTED_CELL.test(cell) ? cell.slice(1, -1).replaceAll('""', '"').trim() : cell;
}

/** Drops empty cells and a leading row number. */
export function getDataCells(cells: string[]): string[] {
  const filledCells = cells.filter((cell) => cell !== '');
  return ROW_NUMBER.test(filledCells[0] ?? '') ? filledCells.slice(1) : filledCells;
}

/** Returns the cells of `line` by column index, so empty cells are included. */
export function splitCells(line: string): string[] {
  const content = stripListMarkup(line).trim();
  if (!content.includes('\t')) return content.split(/[|｜]/).map(parseCell);
  const leadingTabs = /^\t*/.exec(line)?.[0] ?? '';
  return (leadingTabs + content).split('\t').map(parseCell);
}

export function joinCells(cells: string[]): string {
  return cells.join(' | ');
}

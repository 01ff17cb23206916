import { normalizeText, normalizeUnicode } from '@/domain/text/normalizeText';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** `sep=` is the delimiter declaration that Excel reads. */
const COMMENT = /^\s*(?:#|\/\/|sep=.$)/;
const TABLE_RULE = /^(?=.*[-=_*—])[-=_*—+:|｜\s]{3,}$/;
const BULLET = /^ *(?:[-*+–] +(?:\[[ xX]\] +)?|[•·●○◦▪■□☐★] *)/;
/** `1.`, `2、`, `3)`, `（4）` or `⑤`, but not the `1.` of `1.5`. */
const LIST_NUMBER = /^ *(?:[(（]?[\d０-９]{1,4}(?:[.．](?![\d０-９])|[、)）])|[①-⒛]) */;
const ROW_NUMBER = /^[\d０-９]+[.．、]?$/;
const QUOTED_CELL = /^"[^"]*(?:""[^"]*)*"$/;

export function splitLines(text: string): string[] {
  return normalizeUnicode(text).split(LINE_BREAK);
}

export function isHeading(line: string): boolean {
  return COMMENT.test(line) || TABLE_RULE.test(line);
}

export function hasSeparator(line: string): boolean {
  return /[\t|｜]/.test(line.trim());
}

export function stripListMarkup(line: string): string {
  return line.trim().replaceAll('**', '').replace(BULLET, '').replace(LIST_NUMBER, '');
}

/** Spreadsheets quote a cell that contains a quote, and double the inner quotes. */
export function parseCell(rawCell: string): string {
  const cell = normalizeText(rawCell);
  return QUOTED_CELL.test(cell) ? cell.slice(1, -1).replaceAll('""', '"').trim() : cell;
}

export function dropRowNumber(cells: string[]): string[] {
  return ROW_NUMBER.test(cells[0] ?? '') ? cells.slice(1) : cells;
}

/** Returns the nonempty cells of `line`, without list markup or a row number. */
export function splitCells(line: string): string[] {
  const content = stripListMarkup(line).trim();
  const cells = content.split(content.includes('\t') ? '\t' : /[|｜]/).map(parseCell);
  return dropRowNumber(cells.filter((cell) => cell !== ''));
}

export function joinCells(cells: string[]): string {
  return cells.join(' | ');
}

import { parse } from 'papaparse';

import { hasMixedScripts, isChinese, isLatin, isTitle, maskBrackets } from './cellKinds';
import { isHeaderRow } from './headerRow';
import { getDataCells } from './lines';

const DELIMITERS = [',', ';', '，', '；'];

/** In `Yes, please,好的` the comma that a space follows is punctuation. */
function joinSpacedFields(fields: string[], delimiter: string): string[] {
  const laterFields = fields.slice(1).filter((field) => field !== '');
  if (laterFields.every((field) => field.startsWith(' '))) return fields;

  const cells: string[] = [];
  for (const field of fields) {
    const isContinuation = field.startsWith(' ') && isLatin(field) && isLatin(cells.at(-1) ?? '');
    cells.push(isContinuation ? `${cells.pop()}${delimiter}${field}` : field);
  }
  return cells;
}

function parseCells(line: string, delimiter: string): string[] {
  if (!maskBrackets(line).includes(delimiter)) return [];
  // papaparse recognizes a quote only directly after the delimiter.
  const hasSpacedQuote = line.includes(`${delimiter} "`) && !line.includes(`${delimiter}"`);
  const csv = hasSpacedQuote ? line.replaceAll(`${delimiter} "`, `${delimiter}"`) : line;
  const { data, errors } = parse<string[]>(csv, { delimiter });
  const fields = errors.length === 0 ? (data[0] ?? []) : [];
  const cells = line.includes('"') ? fields : joinSpacedFields(fields, delimiter);
  return cells.map((cell) => cell.trim());
}

/** Distinguishes a CSV row from a sentence or a sequence of words with the same punctuation. */
function isCsvRow(line: string, fields: string[]): boolean {
  const cells = getDataCells(fields);
  if (fields.length < 2) return false;
  if (isHeaderRow(cells)) return true;
  if (cells.length <= 2 && isTitle(line)) return false;

  // A note after the two word columns may mix scripts.
  const mixedIndex = cells.findIndex(hasMixedScripts);
  const wordCells = mixedIndex < 0 ? cells : cells.slice(0, mixedIndex);
  if (wordCells.some(isChinese) && wordCells.some(isLatin)) return true;
  if (mixedIndex >= 0) return false;
  return cells.length <= 1 || (cells.length === 2 && cells.every(isLatin) && /[,;]\S/.test(line));
}

/** Returns the cells of a CSV row, or null when `line` is not one. */
export function splitCsvLine(line: string): string[] | null {
  const rows = DELIMITERS.map((delimiter) => ({
    delimiter,
    fields: parseCells(line, delimiter),
  })).filter(({ fields }) => isCsvRow(line, fields));
  // In `猫;cat;small, furry` the delimiter is the mark that no space follows.
  const row = rows.find(({ delimiter }) => !line.includes(`${delimiter} `)) ?? rows[0];
  return row?.fields ?? null;
}

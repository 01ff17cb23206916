import {
  type AnswerCell,
  getAnswerCells,
  hasSyllables,
  wrapCells,
} from '@/domain/answer/answerCells';
import type { CardContent } from '@/domain/card/card';
import { estimateTextWidth } from '@/domain/text/fitFontSize';

import { GRID_CELLS_PER_ROW, HALF_LINE_CAPACITY, WORKSHEET_STYLES } from './worksheetStyles';

export const MAX_WORKSHEET_CARDS = 500;

export type WorksheetLabels = Record<
  'title' | 'name' | 'date' | 'chineseSection' | 'englishSection' | 'answers' | 'footer',
  string
>;

const RULING = '<div class="ruling"><div></div><div></div><div></div></div>';
const GRID_LINES =
  '<g fill="none" stroke="#E2968E"><rect x="1" y="1" width="98" height="98" rx="6" stroke-width="1.8"/><path d="M50 1V99M1 50H99" stroke-dasharray="3 3"/></g>';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderNumber(index: number): string {
  return `<span class="number">${index + 1}</span>`;
}

/** Punctuation is preprinted, because the cue does not show it. */
function renderCell({ character, syllable }: AnswerCell): string {
  const punctuation = /\p{P}/u.test(character)
    ? `<text x="50" y="72" font-size="64" text-anchor="middle">${escapeHtml(character)}</text>`
    : '';
  const grid = `<svg viewBox="0 0 100 100">${GRID_LINES}${punctuation}</svg>`;
  return `<div class="cell">${escapeHtml(syllable ?? '')}${grid}</div>`;
}

function renderChineseExercise({ cue, answer }: CardContent, index: number): string {
  const cells = getAnswerCells(cue, answer);
  const wholeCue = hasSyllables(cells) ? '' : `<div class="cue">${escapeHtml(cue)}</div>`;
  const rows = wrapCells(cells, GRID_CELLS_PER_ROW).map(
    (row) => `<div class="row">${row.map(renderCell).join('')}</div>`,
  );
  return `<div class="word">${renderNumber(index)}${wholeCue}${rows.join('')}</div>`;
}

function renderEnglishExercise({ cue, answer }: CardContent, index: number): string {
  const halfLineCount = Math.ceil(estimateTextWidth(answer) / HALF_LINE_CAPACITY);
  const className = halfLineCount > 1 ? 'phrase wide' : 'phrase';
  const rulings = RULING.repeat(Math.ceil(halfLineCount / 2));
  return `<div class="${className}">${renderNumber(index)}${escapeHtml(cue)}${rulings}</div>`;
}

function renderAnswer({ cue, answer }: CardContent, index: number): string {
  const text = `<strong>${escapeHtml(answer)}</strong><small>${escapeHtml(cue)}</small>`;
  return `<div class="answer">${renderNumber(index)}${text}</div>`;
}

function renderSection(heading: string, items: string[]): string {
  return items.length === 0 ? '' : `<h2>${escapeHtml(heading)}</h2><div>${items.join('')}</div>`;
}

/** Returns a self-contained A4 HTML document. `fontBase64` is the card font as a TTF file. */
export function renderWorksheet(
  cards: CardContent[],
  labels: WorksheetLabels,
  fontBase64: string,
): string {
  const chineseCards = cards.filter((card) => card.type === 'zh');
  const englishCards = cards.filter((card) => card.type === 'en');
  const englishExercises = englishCards.map((card, index) =>
    renderEnglishExercise(card, chineseCards.length + index),
  );
  const title = escapeHtml(labels.title);
  const fields = [labels.name, labels.date].map(
    (label) => `${escapeHtml(label)}<span class="blank"></span>`,
  );

  // `lang` selects the mainland forms of characters that Japanese fonts draw differently.
  return `<!DOCTYPE html>
<html lang="zh-Hans">
<head>
<meta charset="utf-8">
<title>${title}</title>
<style>
@font-face { font-family: Andika; src: url(data:font/ttf;base64,${fontBase64}); }
${WORKSHEET_STYLES}
</style>
</head>
<body>
<header><h1>${title}</h1><div class="fields">${fields.join('')}</div></header>
${renderSection(labels.chineseSection, chineseCards.map(renderChineseExercise))}
${renderSection(labels.englishSection, englishExercises)}
<footer>${escapeHtml(labels.footer)}</footer>
<section class="answers">
<h1>${title}</h1>
${renderSection(labels.answers, [...chineseCards, ...englishCards].map(renderAnswer))}
</section>
</body>
</html>`;
}

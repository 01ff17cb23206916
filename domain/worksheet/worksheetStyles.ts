export const GRID_CELLS_PER_ROW = 11;
/** The estimated text width in ems that a child's handwriting fits on half a ruled line. */
export const HALF_LINE_CAPACITY = 9;

// Rules are borders and SVG strokes, because print dialogs omit backgrounds. Items are inline
// blocks, because WebKit ignores `break-inside` in flex and grid containers.
export const WORKSHEET_STYLES = `
@page { size: A4; margin: 15mm; }
* { box-sizing: border-box; }
body { margin: 0; color: #171717; font: 11pt/1.6 Andika, sans-serif; font-variant-ligatures: none; overflow-wrap: anywhere; }
header { display: flex; align-items: baseline; justify-content: space-between; gap: 8mm; }
header, h1, h2, footer { font-family: system-ui, sans-serif; }
h1 { margin: 0; font-size: 22pt; line-height: 1.25; }
h2 { margin: 6mm 0 2mm; font-size: 13pt; break-after: avoid; }
footer { margin-top: 6mm; color: #626862; font-size: 9.5pt; text-align: center; break-before: avoid; }
.fields { color: #626862; font-size: 10pt; white-space: nowrap; }
.blank { display: inline-block; width: 27mm; margin: 0 2mm 0 1mm; border-bottom: 0.2mm solid; }
.number { margin-right: 1.5mm; color: #626862; font-size: 7.5pt; }
.word, .phrase, .answer { display: inline-block; max-width: 100%; break-inside: avoid; }
.word { position: relative; margin-bottom: 4mm; padding-left: 6mm; vertical-align: bottom; }
.word .number { position: absolute; top: 1.6mm; left: 0; width: 5.5mm; text-align: right; }
.cue { text-align: center; }
.row { display: flex; align-items: flex-end; gap: 0.6mm; }
.cell { width: 14.5mm; text-align: center; white-space: nowrap; }
.cell svg { display: block; width: 14.5mm; height: 14.5mm; }
.phrase { width: 50%; padding: 0 3mm 5mm; vertical-align: bottom; }
.phrase.wide { width: 100%; }
.ruling { margin-top: 1mm; border-top: 0.25mm solid #9CC79F; }
.ruling + .ruling { margin-top: 4mm; }
.ruling div { height: 3.6mm; border-bottom: 0.25mm solid #9CC79F; }
.ruling div:nth-child(2) { border-color: #E2968E; }
.answers { break-before: page; }
.answer { width: 33.3%; padding: 1.5mm 3mm 1.5mm 0; border-top: 0.2mm solid #E4E7DE; vertical-align: top; }
.answer strong { margin-right: 1.5mm; font-size: 14pt; font-weight: normal; }
.answer small { display: inline-block; color: #626862; font-size: 9pt; }
`;

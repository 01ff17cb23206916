// Draws the logo and renders the icons, the splash image and the Home watermark from it.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { PALETTES } from '@/constants/colors';
import { GLYPH_TRANSFORM, GLYPH_VIEW_BOX } from '@/domain/strokes/strokeGeometry';
import type { CharacterStrokes } from '@/domain/strokes/strokes';

import { getLaunchOptions } from './chromium';

const colors = PALETTES.light;
const fontBase64 = readFileSync(
  'node_modules/@expo-google-fonts/andika/Andika_400Regular.ttf',
  'base64',
);
const { strokes } = JSON.parse(
  readFileSync('node_modules/hanzi-writer-data/写.json', 'utf8'),
) as CharacterStrokes;

const CARD = 'x="-52" y="-68" width="104" height="136" rx="18"';
const SHADOW = 'style="filter: drop-shadow(0 4px 5px rgba(0, 0, 0, 0.22))"';

function drawGlyph(color: string, size: number): string {
  return `<svg x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" viewBox="${GLYPH_VIEW_BOX}">
    <path transform="${GLYPH_TRANSFORM}" d="${strokes.join(' ')}" fill="${color}" stroke="${color}" stroke-width="12" stroke-linejoin="round"/>
  </svg>`;
}

/** Fans three cards around the origin. `spread` is the distance between their centers. */
function drawFan(spread: number, [left, right, center]: [string, string, string]): string {
  return `<g transform="translate(${-spread} 10) rotate(-14)">${left}</g>
    <g transform="translate(${spread} 10) rotate(14)">${right}</g>
    <g transform="translate(0 -12)">${center}</g>`;
}

function drawCard(color: string, content = ''): string {
  return `<rect ${CARD} ${SHADOW} fill="${color}"/>${content}`;
}

function drawLabel(text: string, x: number): string {
  return `<text x="${x}" y="14" text-anchor="middle" font-family="Andika" font-size="36" fill="white">${text}</text>`;
}

const yellowCard = drawCard(colors.yellowSolid, drawGlyph(colors.yellowOnSolid, 100));
const logo = drawFan(78, [
  drawCard(colors.redSolid, drawLabel('mò', -10)),
  drawCard(colors.greenSolid, drawLabel('Aa', 10)),
  yellowCard,
]);
const icon = drawFan(40, [drawCard(colors.redSolid), drawCard(colors.greenSolid), yellowCard]);
const silhouette = drawFan(40, [
  `<rect ${CARD} fill="white"/>`,
  `<rect ${CARD} fill="white"/>`,
  `<rect ${CARD} fill="white" stroke="black" stroke-width="12" paint-order="stroke"/>${drawGlyph('black', 100)}`,
]);
const FULL_AREA = 'x="-200" y="-200" width="400" height="400"';

/** Android masks an adaptive icon to the central 61%, so those two images have a larger view. */
const IMAGES = [
  { name: 'logo', width: 960, height: 600, viewWidth: 320, content: logo },
  {
    name: 'icon',
    width: 1024,
    height: 1024,
    viewWidth: 250,
    content: `<rect ${FULL_AREA} fill="${colors.background}"/>${icon}`,
  },
  { name: 'adaptive-icon', width: 1024, height: 1024, viewWidth: 384, content: icon },
  {
    name: 'monochrome-icon',
    width: 1024,
    height: 1024,
    viewWidth: 384,
    content: `<mask id="cards">${silhouette}</mask><rect ${FULL_AREA} mask="url(#cards)"/>`,
  },
  {
    name: 'watermark',
    width: 480,
    height: 480,
    viewWidth: 160,
    content: `<g transform="rotate(9)" fill="none" stroke="white">
      <rect x="-66" y="-66" width="132" height="132" rx="9" stroke-width="1.5"/>
      <path d="M0 -66V66M-66 0H66" stroke-dasharray="4 4"/>${drawGlyph('white', 132)}
    </g>`,
  },
];

async function buildImages(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, width, height, viewWidth, content } of IMAGES) {
    const viewHeight = (viewWidth * height) / width;
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`
      <style>@font-face { font-family: Andika; src: url(data:font/ttf;base64,${fontBase64}); }</style>
      <svg style="position: fixed; inset: 0" viewBox="${-viewWidth / 2} ${-viewHeight / 2} ${viewWidth} ${viewHeight}">${content}</svg>
    `);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void buildImages();

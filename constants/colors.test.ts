import { type ColorToken, PALETTES } from './colors';

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['text', 'raisedSurface'],
  ['secondaryText', 'background'],
  ['secondaryText', 'mutedSurface'],
  ['secondaryText', 'redTint'],
  ['secondaryText', 'yellowTint'],
  ['secondaryText', 'greenTint'],
  ['primary', 'background'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onHero', 'heroStart'],
  ['redOnSolid', 'redSolid'],
  ['yellowOnSolid', 'yellowSolid'],
  ['greenOnSolid', 'greenSolid'],
  ['redLabel', 'redTint'],
  ['yellowLabel', 'yellowTint'],
  ['greenLabel', 'greenTint'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each(['light', 'dark'] as const)('%s palette', (scheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...tokens) => {
    const luminances = tokens.map((token) => getLuminance(PALETTES[scheme][token]) + 0.05);
    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});

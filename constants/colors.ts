const LIGHT_PALETTE = {
  background: '#F9FAF5',
  surface: '#FFFFFF',
  mutedSurface: '#F0F2EA',
  raisedSurface: '#FFFFFF',
  border: '#E4E7DE',
  text: '#171717',
  secondaryText: '#626862',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  accent: '#FFC700',
  onAccent: '#143615',
  heroStart: '#2E7D32',
  heroEnd: '#1B4D1E',
  onHero: '#FFFFFF',
  paper: '#FFFFFF',
  shadow: '#000000',
  gridLine: '#EDB4AE',
  ruledLine: '#B9D8BB',
  redSolid: '#D93636',
  redOnSolid: '#FFFFFF',
  redTint: '#FDECEA',
  redLabel: '#B42323',
  yellowSolid: '#FFC700',
  yellowOnSolid: '#3D2E00',
  yellowTint: '#FFF5D1',
  yellowLabel: '#855B00',
  greenSolid: '#2E7D32',
  greenOnSolid: '#FFFFFF',
  greenTint: '#E3F4E4',
  greenLabel: '#256427',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  background: '#0C0E0D',
  surface: '#161A17',
  mutedSurface: '#202522',
  raisedSurface: '#363D39',
  border: '#2A2E2C',
  text: '#F0F2F1',
  secondaryText: '#9AA39E',
  primary: '#6FD184',
  onPrimary: '#0C0E0D',
  gridLine: '#6B3A36',
  ruledLine: '#35523A',
  redTint: '#351A19',
  redLabel: '#FF9C94',
  yellowTint: '#30280C',
  yellowLabel: '#FFD75E',
  greenTint: '#152B1A',
  greenLabel: '#7FDB92',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The background and foreground pairs of badges, tiles and notices. */
export const TINTS = {
  neutral: { background: 'mutedSurface', foreground: 'secondaryText' },
  red: { background: 'redTint', foreground: 'redLabel' },
  yellow: { background: 'yellowTint', foreground: 'yellowLabel' },
  green: { background: 'greenTint', foreground: 'greenLabel' },
} as const;

export type Tint = keyof typeof TINTS;

export const SHADOWS = {
  small: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
  large: { boxShadow: '0 8px 20px rgba(20, 54, 21, 0.18)' },
  bottomEdge: { boxShadow: 'inset 0 -4px 0 rgba(0, 0, 0, 0.14)' },
};

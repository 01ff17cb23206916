import { create, type TailwindFn } from 'twrnc';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  tw: TailwindFn;
}

/** Each scheme has its own twrnc instance: a shared one leaves mounted screens with stale styles. */
export function createTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  return {
    scheme,
    colors,
    tw: create({ theme: { colors: { ...colors, transparent: 'transparent' } } }),
  };
}

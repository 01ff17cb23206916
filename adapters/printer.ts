import { printAsync } from 'expo-print';

import { FONT_SOURCES } from '@/constants/fonts';

import type { Printer } from './adapters';
import { loadAssetFile } from './assetFile';

/** In points. expo-print defaults to US Letter. */
const A4_SIZE = { width: 595, height: 842 };
/** 15 mm for iOS. Android reads the `@page` rule of the document. */
const MARGINS = { top: 42, right: 42, bottom: 42, left: 42 };

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async loadCardFontBase64() {
    const file = await loadAssetFile(FONT_SOURCES['Andika-Regular']);
    return file.base64();
  },

  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_SIZE, margins: MARGINS });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};

import { strFromU8 } from 'fflate';

import type { Printer } from '@/adapters/adapters';
import { FONT_SOURCES } from '@/constants/fonts';

import { fetchAssetBytes } from './fetchAssetBytes';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame. In a browser, expo-print would print the app's own page. */
export const browserPrinter: Printer = {
  async loadCardFontBase64() {
    const bytes = await fetchAssetBytes(FONT_SOURCES['Andika-Regular']);
    const isLatin1 = true;
    return btoa(strFromU8(bytes, isLatin1));
  },

  async printHtml(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  },
};

import notoRegular from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import notoBold from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf';
import { Asset } from 'expo-asset';

import { FONT_STYLES } from '@/constants/fonts';

const CJK_RANGE = 'U+2E80-9FFF, U+F900-FAFF, U+FF00-FFEF';

/** Stands in for a phone's system font, because a Linux browser may have no Chinese font. */
export function registerChineseFont(): void {
  for (const style of Object.values(FONT_STYLES)) {
    const { uri } = Asset.fromModule('fontWeight' in style ? notoBold : notoRegular);
    document.fonts.add(
      new FontFace(style.fontFamily, `url("${uri}")`, { unicodeRange: CJK_RANGE }),
    );
  }
}

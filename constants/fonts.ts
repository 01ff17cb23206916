import andikaRegular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import figtreeMedium from '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf';
import figtreeBold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import nunitoExtraBold from '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf';

export const FONT_SOURCES = {
  'Nunito-ExtraBold': nunitoExtraBold,
  'Figtree-Medium': figtreeMedium,
  'Figtree-Bold': figtreeBold,
  'Andika-Regular': andikaRegular,
};

// `fontWeight` makes the system's Chinese fallback bold too. Android applies a weight only to a
// family that is registered natively, so app.json also embeds the two bold families.
export const FONT_STYLES = {
  heading: { fontFamily: 'Nunito-ExtraBold', fontWeight: '800' },
  body: { fontFamily: 'Figtree-Medium' },
  bodyBold: { fontFamily: 'Figtree-Bold', fontWeight: '700' },
  // Letter spacing disables the `fi` ligature, which drops the dot of the i.
  card: { fontFamily: 'Andika-Regular', letterSpacing: 0.2 },
} as const;

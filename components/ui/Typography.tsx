import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { FONT_STYLES } from '@/constants/fonts';
import { useTheme } from '@/contexts/ThemeContext';

const VARIANT_STYLES = StyleSheet.create({
  display: { ...FONT_STYLES.heading, fontSize: 34, lineHeight: 44 },
  title: { ...FONT_STYLES.heading, fontSize: 28, lineHeight: 36 },
  heading: { ...FONT_STYLES.heading, fontSize: 20, lineHeight: 27 },
  subheading: { ...FONT_STYLES.heading, fontSize: 17, lineHeight: 23 },
  body: { ...FONT_STYLES.body, fontSize: 16, lineHeight: 22 },
  bodyBold: { ...FONT_STYLES.bodyBold, fontSize: 16, lineHeight: 22 },
  control: { ...FONT_STYLES.bodyBold, fontSize: 14, lineHeight: 19 },
  caption: { ...FONT_STYLES.body, fontSize: 13, lineHeight: 18 },
  label: { ...FONT_STYLES.bodyBold, fontSize: 13, lineHeight: 18 },
  cardLarge: { ...FONT_STYLES.card, fontSize: 26, lineHeight: 42 },
  card: { ...FONT_STYLES.card, fontSize: 18, lineHeight: 29 },
  cardSmall: { ...FONT_STYLES.card, fontSize: 14, lineHeight: 23 },
});

export type TypographyVariant = keyof typeof VARIANT_STYLES;

/** Text that is large already grows less with the system text size, as on both platforms. */
const MAX_FONT_SCALES: Partial<Record<TypographyVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  subheading: 1.7,
  cardLarge: 1.4,
};

export interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        VARIANT_STYLES[variant],
        { color: colors[color] },
        isCentered && tw`text-center`,
        style,
      ]}
    />
  );
}

export function Caption(props: TypographyProps): ReactElement {
  return <Typography variant="caption" color="secondaryText" {...props} />;
}

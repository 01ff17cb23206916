import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Delayed } from './Delayed';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography, type TypographyVariant } from './Typography';

interface VariantStyle {
  container: string;
  color: ColorToken;
  text: TypographyVariant;
}

const LARGE = 'min-h-[54px] rounded-2xl px-3 py-2';
const OUTLINED = 'border border-border bg-surface';

const VARIANTS = {
  primary: { container: `${LARGE} bg-primary`, color: 'onPrimary', text: 'subheading' },
  secondary: { container: `${LARGE} ${OUTLINED}`, color: 'primary', text: 'subheading' },
  accent: { container: `${LARGE} bg-accent`, color: 'onAccent', text: 'subheading' },
  translucent: { container: `${LARGE} bg-onHero/40`, color: 'onHero', text: 'subheading' },
  neutral: { container: `${LARGE} bg-text`, color: 'background', text: 'subheading' },
  danger: { container: `${LARGE} bg-redSolid`, color: 'redOnSolid', text: 'subheading' },
  pill: { container: `min-h-11 rounded-full px-4 ${OUTLINED}`, color: 'text', text: 'control' },
  link: { container: 'min-h-11 min-w-11', color: 'primary', text: 'control' },
} satisfies Record<string, VariantStyle>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  color = VARIANTS[variant].color,
  icon,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { container, text } = VARIANTS[variant];
  const iconElement = icon && (
    <Icon name={icon} size={text === 'control' ? 17 : 20} color={color} />
  );

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={[
        tw`flex-row items-center justify-center gap-2 ${container}`,
        touchableProps.disabled && tw`opacity-45`,
        style,
      ]}
    >
      {isLoading ? (
        <Delayed fallback={iconElement}>
          <ActivityIndicator aria-hidden color={colors[color]} />
        </Delayed>
      ) : (
        iconElement
      )}
      <Typography variant={text} color={color} isCentered style={tw`shrink`}>
        {label}
      </Typography>
    </Touchable>
  );
}

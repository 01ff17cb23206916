import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  round: { container: 'rounded-full border border-border bg-surface', color: 'text' },
  plain: { container: '', color: 'secondaryText' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  disabled,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[tw`size-11 items-center justify-center ${container}`, disabled && tw`opacity-45`]}
    >
      <Icon name={icon} size={variant === 'round' ? 22 : 18} color={color} />
    </Touchable>
  );
}

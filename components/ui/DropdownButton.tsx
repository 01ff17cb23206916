import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DropdownButtonProps {
  value: string;
  label: string;
  onPress: () => void;
}

/** A pill that shows the current choice and opens a sheet of options. */
export function DropdownButton({ value, label, onPress }: DropdownButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw`min-h-11 max-w-36 flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3.5`}
    >
      <Typography
        variant="control"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={tw`shrink`}
      >
        {value}
      </Typography>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1`}
    >
      <View style={tw`max-w-full`}>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        {subtitle !== undefined && <Typography color="secondaryText">{subtitle}</Typography>}
      </View>
      {children}
    </View>
  );
}

const EXIT_ICONS = { back: 'arrow-back', close: 'close' } as const;

interface StackHeaderProps extends Omit<TabHeaderProps, 'subtitle'> {
  onExit: () => void;
  exitKind?: keyof typeof EXIT_ICONS;
  exitLabel?: string;
}

export function StackHeader({
  title,
  onExit,
  exitKind = 'back',
  exitLabel,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconButton
        icon={EXIT_ICONS[exitKind]}
        label={exitLabel ?? t(`common.${exitKind}`)}
        onPress={onExit}
      />
      <Typography role="heading" variant="heading" numberOfLines={2} style={tw`min-w-0 flex-1`}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

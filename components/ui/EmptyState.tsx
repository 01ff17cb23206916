import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Typography } from './Typography';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-[420px] grow justify-center gap-5 self-center py-6`}>
      <View style={tw`items-center`}>{illustration}</View>
      <View style={tw`gap-2 px-3`}>
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        <Typography color="secondaryText" isCentered>
          {message}
        </Typography>
      </View>
      {children && <View style={tw`gap-3`}>{children}</View>}
    </View>
  );
}

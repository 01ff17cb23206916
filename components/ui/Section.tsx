import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { RowGroup } from './Surface';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

/** A heading whose `children`, such as a link, are at the end of its row. */
export function SectionHeader({ title, children }: SectionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3`}
    >
      <Typography role="heading" variant="subheading" style={tw`shrink`}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

export function SectionLabel({ title }: { title: string }): ReactElement {
  return (
    <Typography role="heading" variant="label" color="secondaryText">
      {title}
    </Typography>
  );
}

export function RowSection({ title, children }: SectionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <SectionLabel title={title} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
}

import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

export const SURFACE_CLASSES = 'rounded-2xl border border-border bg-surface';

export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View {...viewProps} style={[tw`${SURFACE_CLASSES}`, style]} />;
}

/** Puts a divider between its children. */
export function DividedRows({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={tw`h-px bg-border`} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <Surface style={tw`px-4`}>
      <DividedRows>{children}</DividedRows>
    </Surface>
  );
}

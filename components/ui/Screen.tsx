import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { useContentPadding, useWindowLayout } from './useWindowLayout';

export interface ScreenProps {
  header?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Sets the footer on a bordered surface, for a list that scrolls up to it. */
  hasFooterBar?: boolean;
  /** Uses the width of a tablet instead of a centered column. */
  isWide?: boolean;
  children: ReactNode;
}

/** The page frame. `children` fill its width and apply `useContentPadding` themselves. */
export function Screen({
  header,
  footer,
  hasFooterBar,
  isWide,
  children,
}: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const { isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const padding = useContentPadding(isWide);

  return (
    <View style={[tw`flex-1 bg-background`, { paddingTop: insets.top + (isTablet ? 24 : 12) }]}>
      {header && (
        <View style={[tw`gap-3 pb-3`, { paddingHorizontal: padding.paddingHorizontal }]}>
          {header}
        </View>
      )}
      <View style={tw`flex-1`}>{children}</View>
      {footer && (
        <View
          style={[tw`gap-3 pt-3`, hasFooterBar && tw`border-t border-border bg-surface`, padding]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const padding = useContentPadding(screenProps.isWide);
  return (
    <Screen {...screenProps}>
      <ScrollView tabIndex={0} contentContainerStyle={[tw`grow gap-4`, padding]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useTheme } from '@/contexts/ThemeContext';

import { KeyboardFooter } from './KeyboardFooter';
import { Screen, type ScreenProps } from './Screen';
import { useContentPadding, useWindowLayout } from './useWindowLayout';

/** Keeps the message under the focused field visible too. */
const FIELD_CLEARANCE = 48;

interface FormScreenProps extends Omit<ScreenProps, 'isWide'> {
  /** Shown directly above the keyboard. */
  accessory?: ReactNode;
}

/** Keeps the focused field and the footer above the keyboard. */
export function FormScreen({ header, footer, accessory, children }: FormScreenProps): ReactElement {
  const { tw } = useTheme();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  // In landscape or with large text, a phone has room above the keyboard for one field only.
  const { isTablet, isShort, hasLargeText } = useWindowLayout();
  const isCompact = !isTablet && (isShort || hasLargeText);

  return (
    <Screen header={!isCompact && header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View style={[tw`gap-3`, padding]}>
          {isCompact && header}
          {children}
          {isCompact && footer}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardFooter accessory={accessory} onHeightChange={setFooterHeight}>
        {!isCompact && footer}
      </KeyboardFooter>
    </Screen>
  );
}

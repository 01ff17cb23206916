import type { ReactElement, ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tint } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Backdrop } from './Backdrop';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

export interface DialogProps {
  icon?: IconName;
  tint?: Tint;
  title: string;
  message?: string;
  /** A tap outside a dialog with input hides the keyboard and keeps the typed text. */
  hasInput?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({
  icon,
  tint = 'green',
  title,
  message,
  hasInput = false,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <Overlay label={title} onClose={onClose}>
      <FadeIn style={tw`flex-1 bg-shadow/55`}>
        <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              tw`grow items-center justify-center px-5`,
              { paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 },
            ]}
          >
            <Backdrop onPress={hasInput ? () => Keyboard.dismiss() : onClose} />
            <View
              style={tw`w-full max-w-[420px] gap-3 rounded-3xl border border-border bg-surface p-6`}
            >
              <View style={tw`items-center gap-2 pb-1`}>
                {icon && !isKeyboardVisible && <IconTile icon={icon} tint={tint} shape="circle" />}
                <Typography role="heading" variant="heading" isCentered style={tw`w-full`}>
                  {title}
                </Typography>
                {message !== undefined && (
                  <Typography color="secondaryText" isCentered style={tw`w-full`}>
                    {message}
                  </Typography>
                )}
              </View>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </FadeIn>
    </Overlay>
  );
}

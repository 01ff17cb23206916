import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { useTheme } from '@/contexts/ThemeContext';

import { Caption, Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { useDefaultValue } from './useDefaultValue';

/** Turns off the keyboard features that would alter a cue, an answer or a search. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

const VARIANTS = {
  body: { style: { ...FONT_STYLES.body, fontSize: 16 }, inputProps: {} },
  card: { style: { ...FONT_STYLES.card, fontSize: 19 }, inputProps: LITERAL_INPUT_PROPS },
};

// `maxLength` is omitted, because on iOS it counts uncommitted IME text. A controlled `value` can
// also interrupt composition there, so use `defaultValue` unless the app rewrites the field.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  error?: string | null;
  warning?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  variant = 'body',
  error,
  warning,
  defaultValue,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const initialValue = useDefaultValue(defaultValue);
  useAnnouncement(error ?? warning);
  const highlightColor = error ? colors.redLabel : colors.primary;
  const isHighlighted = isFocused || Boolean(error);

  return (
    <View style={tw`gap-2`}>
      <Typography aria-hidden variant="label" color="secondaryText">
        {label}
      </Typography>
      <TextInput
        aria-label={label}
        defaultValue={initialValue}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        disableFullscreenUI
        {...VARIANTS[variant].inputProps}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          tw`min-h-[50px] rounded-xl border bg-surface px-4 py-2 text-text`,
          VARIANTS[variant].style,
          {
            borderColor: isHighlighted ? highlightColor : colors.border,
            outlineColor: highlightColor,
            outlineStyle: 'solid',
            outlineWidth: isFocused ? 1 : 0,
          },
          style,
        ]}
      />
      {error || warning ? (
        <Caption role="alert" color={error ? 'redLabel' : 'yellowLabel'}>
          {error || warning}
        </Caption>
      ) : null}
    </View>
  );
}

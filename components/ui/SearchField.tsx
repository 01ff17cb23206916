import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { FONT_STYLES } from '@/constants/fonts';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LITERAL_INPUT_PROPS } from './TextField';
import { useDefaultValue } from './useDefaultValue';

interface SearchFieldProps {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors, scheme } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const initialText = useDefaultValue(text);

  function clearText(): void {
    inputRef.current?.clear();
    onChangeText('');
  }

  return (
    <View style={tw`flex-row items-center rounded-xl border border-border bg-surface pl-4`}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        defaultValue={initialText}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.5}
        returnKeyType="search"
        {...LITERAL_INPUT_PROPS}
        onChangeText={onChangeText}
        style={[
          tw`min-h-12 min-w-0 flex-1 px-3 text-[16px] text-text`,
          FONT_STYLES.body,
          { outlineStyle: 'solid', outlineWidth: 0 },
        ]}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('cardBox.clearSearch')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import type { TextEdit } from '@/domain/pinyin/toneEdits';
import type { PinyinInput } from '@/hooks/usePinyinInput';

/** Shown on the disabled keys until there is a syllable at the cursor. */
const PLACEHOLDER_LABELS = ['ā', 'á', 'ǎ', 'à'];

interface ToneBarProps {
  input: PinyinInput;
  style?: StyleProp<ViewStyle>;
}

export function ToneBar({ input, style }: ToneBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();

  function renderKey(placeholder: string, edit: TextEdit | undefined): ReactElement {
    const label = edit?.label ?? placeholder;
    return (
      <Touchable
        key={placeholder}
        disabled={edit === undefined}
        onPress={() => edit && input.applyEdit(edit)}
        style={[
          tw`min-h-11 min-w-11 shrink grow items-center justify-center rounded-[10px] bg-raisedSurface`,
          SHADOWS.small,
          !edit && tw`opacity-45`,
        ]}
      >
        <Typography
          variant={label.length > 4 ? 'cardSmall' : 'card'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View
      role="toolbar"
      aria-label={t('cardForm.toneBar')}
      style={[tw`bg-mutedSurface p-1.5`, style]}
    >
      <View style={tw`w-full max-w-[560px] flex-row gap-1.5 self-center`}>
        {PLACEHOLDER_LABELS.map((placeholder, index) =>
          renderKey(placeholder, input.toneEdits[index]),
        )}
        {renderKey('ü', input.umlautEdit)}
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { Touchable } from '@/components/ui/Touchable';
import { COLOR_ICONS } from '@/constants/cardSymbols';
import { useTheme } from '@/contexts/ThemeContext';
import { CARD_COLORS, type CardColor } from '@/domain/card/color';

interface ColorPickerProps {
  label: string;
  /** Null when the cards have no common color. The options are then plain buttons. */
  value: CardColor | null;
  disabled?: boolean;
  onChange: (color: CardColor) => void;
}

export function ColorPicker({ label, value, disabled, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const hasValue = value !== null;
  return (
    <View
      role={hasValue ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[tw`flex-row gap-2`, disabled && tw`opacity-45`]}
    >
      {CARD_COLORS.map((color) => (
        <Touchable
          key={color}
          role={hasValue ? 'radio' : 'button'}
          aria-checked={hasValue ? color === value : undefined}
          aria-label={t('cardActions.moveTo', { color: t(`colors.${color}`) })}
          disabled={disabled}
          onPress={() => onChange(color)}
          style={tw`min-h-[52px] flex-1 justify-center rounded-2xl p-1 bg-${color}${color === value ? 'Solid' : 'Tint'}`}
        >
          <IconLabel
            variant="subheading"
            icon={COLOR_ICONS[color]}
            label={t(`colors.${color}`)}
            color={color === value ? `${color}OnSolid` : `${color}Label`}
          />
        </Touchable>
      ))}
    </View>
  );
}

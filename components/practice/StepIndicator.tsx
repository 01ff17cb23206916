import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { NARROW_FONT_SCALE } from '@/components/ui/IconLabel';
import { Caption } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';

export const PRACTICE_STEPS = [
  { name: 'recall', icon: 'bulb' },
  { name: 'write', icon: 'pencil' },
  { name: 'check', icon: 'checkmark-done' },
] as const;

/** Shown before the reveal, when Check is still to come. */
export function StepIndicator(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-1 flex-row items-center justify-center gap-3`}>
      {PRACTICE_STEPS.map(({ name, icon }, index) => {
        const color = name === 'check' ? 'secondaryText' : 'text';
        return (
          <Fragment key={name}>
            {index > 0 && <View style={tw`mb-5 h-0.5 w-8 rounded-full bg-border`} />}
            <View style={tw`items-center gap-1`}>
              <Icon name={icon} size={22} color={color} />
              <Caption color={color} maxFontSizeMultiplier={NARROW_FONT_SCALE}>
                {t(`practice.steps.${name}`)}
              </Caption>
            </View>
          </Fragment>
        );
      })}
    </View>
  );
}

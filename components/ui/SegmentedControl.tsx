import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import type { ChoiceProps } from './OptionGroup';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export const SEGMENT_TRACK_CLASSES = 'flex-row rounded-2xl bg-mutedSurface p-1';
export const SEGMENT_CLASSES = 'min-h-11 flex-1 items-center justify-center rounded-xl px-1';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { tw } = useTheme();
  const selectedStyle = [tw`bg-raisedSurface`, SHADOWS.small];
  return (
    <View role="radiogroup" aria-label={label} style={tw`${SEGMENT_TRACK_CLASSES}`}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[tw`${SEGMENT_CLASSES}`, option.value === value && selectedStyle]}
        >
          <Typography
            variant="control"
            color={option.value === value ? 'text' : 'secondaryText'}
            isCentered
          >
            {option.label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';
import { Caption, Typography } from './Typography';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

// The padding offsets the border width, so that selecting an option moves nothing.
const SELECTED_CLASSES = 'border-2 border-primary bg-greenTint px-[19px] py-[17px]';
const UNSELECTED_CLASSES = 'border border-border bg-surface px-5 py-[18px]';

/** Large bordered radio options. */
export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`gap-3`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw`flex-row items-center gap-3 rounded-3xl ${isSelected ? SELECTED_CLASSES : UNSELECTED_CLASSES}`}
          >
            {option.icon && <Icon name={option.icon} size={22} color="secondaryText" />}
            <View style={tw`flex-1 gap-0.5`}>
              <Typography variant="subheading">{option.label}</Typography>
              {option.description !== undefined && <Caption>{option.description}</Caption>}
            </View>
            <SelectionMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  useAnnouncement(`${label} ${value}`);
  return (
    <View role="group" aria-label={label} style={tw`flex-row items-center`}>
      <IconButton
        icon="remove"
        label={t('common.decrease')}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Typography variant="heading" isCentered style={tw`min-w-11 px-1`}>
        {value}
      </Typography>
      <IconButton
        icon="add"
        label={t('common.increase')}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

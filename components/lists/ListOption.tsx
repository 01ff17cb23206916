import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadges } from '@/components/colors/ColorBadges';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useFormatters } from '@/contexts/FormattersContext';
import { useTheme } from '@/contexts/ThemeContext';
import { type ColorCounts, DUE_COLORS } from '@/domain/card/color';

interface ListOptionProps {
  name: string;
  counts: ColorCounts;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ListOption({
  name,
  counts,
  role = 'radio',
  isSelected,
  onPress,
}: ListOptionProps): ReactElement {
  const { tw } = useTheme();
  const { formatColorCounts } = useFormatters();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={`${name}, ${formatColorCounts(counts)}`}
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-2 py-2`}
    >
      <SelectionMark isSelected={isSelected} />
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-1`}>
        <Typography variant="bodyBold" numberOfLines={2} style={tw`max-w-full`}>
          {name}
        </Typography>
        <CountBadges counts={counts} colors={DUE_COLORS} />
      </View>
    </Touchable>
  );
}

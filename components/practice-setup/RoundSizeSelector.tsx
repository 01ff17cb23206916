import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { Surface } from '@/components/ui/Surface';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_ROUND_SIZE, MIN_ROUND_SIZE } from '@/domain/settings/settings';

const PRESET_SIZES = [5, 10, 15];

interface RoundSizeSelectorProps {
  size: number;
  dueCount: number;
  onChange: (size: number) => void;
}

export function RoundSizeSelector({
  size,
  dueCount,
  onChange,
}: RoundSizeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const label = t('setup.roundSize');
  const fullSize = Math.min(dueCount, MAX_ROUND_SIZE);
  const options = PRESET_SIZES.filter((value) => value !== fullSize).map((value) => ({
    value,
    label: String(value),
  }));
  if (fullSize > 0) {
    const labelKey = dueCount > fullSize ? 'setup.maximum' : 'setup.all';
    options.push({ value: fullSize, label: t(labelKey, { count: fullSize }) });
  }

  return (
    <Surface style={tw`gap-2 px-4 py-3`}>
      <SectionHeader title={label}>
        <Stepper
          label={label}
          value={size}
          min={MIN_ROUND_SIZE}
          max={MAX_ROUND_SIZE}
          onChange={onChange}
        />
      </SectionHeader>
      <SegmentedControl label={label} options={options} value={size} onChange={onChange} />
    </Surface>
  );
}

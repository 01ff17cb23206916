import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NARROW_FONT_SCALE } from '@/components/ui/IconLabel';
import { DividedRows } from '@/components/ui/Surface';
import { Caption, Typography } from '@/components/ui/Typography';
import { useTheme } from '@/contexts/ThemeContext';
import { COUNTED_RECORD_KINDS, type RecordCounts } from '@/domain/backup/backup';

interface RecordTableProps {
  columns: { title: string; counts: RecordCounts }[];
}

export function RecordTable({ columns }: RecordTableProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const cellProps = { maxFontSizeMultiplier: NARROW_FONT_SCALE, style: tw`flex-1 text-right` };

  function renderRow(kind: keyof RecordCounts): ReactElement {
    const name = t(`backup.recordKinds.${kind}`);
    const values = columns.map(({ title, counts }) => `${title} ${counts[kind]}`);
    return (
      <View
        key={kind}
        accessible
        role="group"
        aria-label={`${name}: ${values.join(', ')}`}
        style={tw`flex-row py-2`}
      >
        <Typography {...cellProps} style={tw`flex-1`}>
          {name}
        </Typography>
        {columns.map(({ title, counts }) => (
          <Typography key={title} {...cellProps}>
            {counts[kind]}
          </Typography>
        ))}
      </View>
    );
  }

  return (
    <DividedRows>
      <View aria-hidden style={tw`flex-row py-2`}>
        <View style={tw`flex-1`} />
        {columns.map(({ title }) => (
          <Caption key={title} {...cellProps}>
            {title}
          </Caption>
        ))}
      </View>
      {COUNTED_RECORD_KINDS.map(renderRow)}
    </DividedRows>
  );
}

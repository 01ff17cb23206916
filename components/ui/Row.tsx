import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tint } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { Caption, Typography } from './Typography';

interface RowProps {
  icon: IconName;
  title: string;
  description?: string;
  tint?: Tint;
  /** Shown at the end of the row, or under the title when large text leaves no room. */
  children?: ReactNode;
}

export function Row({ icon, title, description, tint, children }: RowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-[58px] flex-row items-center gap-3 py-2`}>
      <IconTile icon={icon} tint={tint} />
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`}>
        <View style={tw`max-w-full`}>
          <Typography color={tint === 'red' ? 'redLabel' : 'text'}>{title}</Typography>
          {description !== undefined && <Caption>{description}</Caption>}
        </View>
        {children}
      </View>
    </View>
  );
}

interface MenuRowProps extends Omit<RowProps, 'children'> {
  value?: string;
  onPress: () => void;
}

/** A red row is a destructive action and has no chevron. */
export function MenuRow({ value, onPress, ...rowProps }: MenuRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable onPress={() => onPress()} style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1`}>
        <Row {...rowProps}>
          {value !== undefined && <Caption numberOfLines={1}>{value}</Caption>}
        </Row>
      </View>
      {rowProps.tint !== 'red' && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </Touchable>
  );
}

import { BottomSheetFlatList, BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Typography } from './Typography';
import { useContentPadding } from './useWindowLayout';

const TEXT_VARIANTS = {
  interface: { title: 'heading', subtitle: 'caption' },
  card: { title: 'cardLarge', subtitle: 'cardSmall' },
} as const;

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** `card` sets the title and subtitle in the card font, for an answer and its cue. */
  textKind?: keyof typeof TEXT_VARIANTS;
}

function SheetHeader({ title, subtitle, textKind = 'interface' }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { close } = useBottomSheet();
  const variants = TEXT_VARIANTS[textKind];
  return (
    <View style={tw`flex-row items-center gap-3 pb-3 pt-5`}>
      <View style={tw`flex-1`}>
        <Typography role="heading" variant={variants.title} numberOfLines={2}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant={variants.subtitle} color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={close} />
    </View>
  );
}

interface SheetProps extends SheetHeaderProps {
  onClose: () => void;
  children?: ReactNode;
}

export function Sheet({ onClose, children, ...headerProps }: SheetProps): ReactElement {
  const { tw } = useTheme();
  const { paddingBottom } = useContentPadding();
  return (
    <SheetFrame label={headerProps.title} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={tw.style('px-5', { paddingBottom })}>
        <SheetHeader {...headerProps} />
        {children}
      </BottomSheetScrollView>
    </SheetFrame>
  );
}

interface VirtualizedSheetProps<Item> extends SheetProps {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A sheet for any number of `items`. `children` appear above them. */
export function VirtualizedSheet<Item extends { id: string }>({
  items,
  renderItem,
  onClose,
  children,
  ...headerProps
}: VirtualizedSheetProps<Item>): ReactElement {
  const { tw } = useTheme();
  const { paddingBottom } = useContentPadding();
  return (
    <SheetFrame label={headerProps.title} onClose={onClose}>
      <BottomSheetFlatList<Item>
        data={items}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        initialNumToRender={15}
        windowSize={5}
        ListHeaderComponent={
          <View>
            <SheetHeader {...headerProps} />
            {children}
          </View>
        }
        contentContainerStyle={tw.style('px-5', { paddingBottom })}
      />
    </SheetFrame>
  );
}

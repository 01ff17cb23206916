import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

/** By default FlashList keeps the first visible row in position, which hides a new first row. */
const SCROLL_ANCHORING = { disabled: true };

interface VirtualizedListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
}

export function VirtualizedList<Item>({
  scrollResetKey,
  ...listProps
}: VirtualizedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
    />
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useContentPadding } from '@/components/ui/useWindowLayout';
import { useTheme } from '@/contexts/ThemeContext';
import { type BatchRow, type CountedStatus, countRows, filterRows } from '@/domain/batch/batchRow';
import type { CardType } from '@/domain/card/card';

import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';

/** Keeps the cursor above the footer, which rises with the keyboard. */
const FOOTER_CLEARANCE = 100;

interface PreviewListProps {
  rows: BatchRow[];
  type: CardType;
  onEditRow: (row: BatchRow) => void;
  /** The form, which scrolls with the preview. */
  children: ReactNode;
}

export function PreviewList({ rows, type, onEditRow, children }: PreviewListProps): ReactElement {
  const { tw } = useTheme();
  const padding = useContentPadding();
  const [selectedFilter, setSelectedFilter] = useState<CountedStatus | null>(null);
  const counts = countRows(rows);
  // After the last invalid row is fixed, the preview shows all rows again.
  const filter = selectedFilter && counts[selectedFilter] > 0 ? selectedFilter : null;
  const visibleRows = filter ? filterRows(rows, filter) : rows;

  // FlashList throws on a late layout event from a row that a deferred render has removed.
  return (
    <FlatList
      data={visibleRows}
      renderScrollComponent={(props) => (
        <KeyboardAwareScrollView {...props} bottomOffset={FOOTER_CLEARANCE} />
      )}
      initialNumToRender={8}
      windowSize={3}
      // On Android, clipping would take the focus from the text box in the header.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyExtractor={(row) => String(row.lineNumber)}
      renderItem={({ item, index }) => (
        <PreviewRow
          {...item}
          type={type}
          isLast={index === visibleRows.length - 1}
          onPress={onEditRow}
        />
      )}
      ListHeaderComponent={
        <View style={tw`gap-3`}>
          {children}
          {rows.length > 0 && (
            <PreviewHeader counts={counts} filter={filter} onChangeFilter={setSelectedFilter} />
          )}
        </View>
      }
      contentContainerStyle={padding}
    />
  );
}

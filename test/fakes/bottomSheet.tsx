import { createContext, type ReactElement, type ReactNode, use } from 'react';

export { FlatList as BottomSheetFlatList, ScrollView as BottomSheetScrollView } from 'react-native';

const CloseContext = createContext<(() => void) | null>(null);

interface BottomSheetProps {
  onClose: () => void;
  children: ReactNode;
}

/** Unlike the library's packaged mock, this one calls `onClose` when it is closed. */
export default function BottomSheet({ onClose, children }: BottomSheetProps): ReactElement {
  return <CloseContext value={onClose}>{children}</CloseContext>;
}

export function useBottomSheet(): { close: (() => void) | null } {
  return { close: use(CloseContext) };
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FileReference } from '@/adapters/adapters';
import type { ImportMode } from '@/domain/backup/backup';
import type { CardColor } from '@/domain/card/color';
import type { RoundRequest } from '@/domain/round/round';

export type TabParamList = {
  Home: undefined;
  Lists: undefined;
  History: undefined;
  Settings: undefined;
};

/** In every route, an empty `listIds` means all lists. */
export type StackParamList = {
  Language: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CardBox: { listIds: string[]; color: CardColor; isSelecting?: boolean };
  MostMissed: { listIds: string[] };
  AddCard: { listIds: string[] };
  EditCard: { cardId: string };
  BatchImport: { listIds: string[] };
  PracticeSetup: { listIds: string[] };
  Practice: { request: RoundRequest };
  RoundSummary: { sessionId: string; request: RoundRequest };
  HistoryDetail: { sessionId: string };
  BackupImport: { file: FileReference; initialMode?: ImportMode };
  ColorGuide: undefined;
  Privacy: undefined;
  License: { group: 'fonts' | 'strokes' | 'libraries' };
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

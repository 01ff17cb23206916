import 'react-native-gesture-handler/jestSetup';

import { configureGlobal } from 'fast-check';

jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual<object>('./fakes/bottomSheet'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
// FlashList's own Jest setup leaves `FlashList` undefined, so only its measurements are mocked.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Hermes does not have it.
Reflect.deleteProperty(Intl, 'PluralRules');

configureGlobal({ seed: 1 });

const consoleMessages: unknown[] = [];

beforeEach(() => {
  consoleMessages.length = 0;
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...message) => consoleMessages.push(message));
  }
});

afterEach(() => expect(consoleMessages).toEqual([]));

import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

test('on Android, uses the call that needs no VIBRATE permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await playHaptic();
  expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(1);
  expect(impactAsync).not.toHaveBeenCalled();
});

test('a missing haptic engine is not an error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(impactAsync).mockRejectedValue(new Error('Injected failure'));
  await expect(playHaptic()).resolves.toBeUndefined();
});

import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export async function playHaptic(): Promise<void> {
  try {
    // `impactAsync` needs the VIBRATE permission on Android, which the app blocks.
    await (Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light));
  } catch {
    // Many tablets have no haptic engine.
  }
}

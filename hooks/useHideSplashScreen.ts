import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Each screen that can appear first calls this, so that the splash screen covers its loading. */
export function useHideSplashScreen(isReady = true): void {
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
}

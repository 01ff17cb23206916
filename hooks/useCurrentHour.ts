import { startOfHour } from 'date-fns/startOfHour';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/contexts/AdaptersContext';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the start of the current hour, read at each render and when the app resumes. */
export function useCurrentHour(): Date {
  const { getCurrentTime } = useAdapters();
  const getHourStart = (): number => startOfHour(getCurrentTime()).getTime();
  return new Date(useSyncExternalStore(subscribeToAppState, getHourStart));
}

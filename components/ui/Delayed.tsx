import { type ReactNode, useState } from 'react';

import { useTimeout } from './useTimeout';

const PROGRESS_DELAY_MS = 300;

interface DelayedProps {
  children: ReactNode;
  fallback?: ReactNode;
}

/** Defers a progress indicator, so that quick work never flashes one. */
export function Delayed({ children, fallback = null }: DelayedProps): ReactNode {
  const [isElapsed, setIsElapsed] = useState(false);
  useTimeout(() => setIsElapsed(true), PROGRESS_DELAY_MS);
  return isElapsed ? children : fallback;
}

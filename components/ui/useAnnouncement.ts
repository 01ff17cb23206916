import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers say `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}

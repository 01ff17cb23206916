import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface ExitGuard {
  /** True while an exit waits for the user's answer. */
  isPrompting: boolean;
  cancelExit: () => void;
  confirmExit: () => void;
  runWithoutPrompt: (exitScreen: () => void) => void;
}

/** Intercepts the header button, Android Back and the iOS back gesture while `isEnabled`. */
export function useExitGuard(isEnabled: boolean): ExitGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isAllowedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isPrompting: pendingAction !== null,
    cancelExit: () => setPendingAction(null),
    confirmExit() {
      setPendingAction(null);
      if (pendingAction !== null && navigation.isFocused()) navigation.dispatch(pendingAction);
    },
    runWithoutPrompt(exitScreen) {
      isAllowedRef.current = true;
      exitScreen();
    },
  };
}

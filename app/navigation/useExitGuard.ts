import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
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
  const route = useRoute();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isAllowedRef = useRef(false);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isAllowedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  function runWithoutPrompt(exitScreen: () => void): void {
    // A second exit would also remove the previous screen.
    if (isAllowedRef.current) return;
    isAllowedRef.current = true;
    exitScreen();
  }

  return {
    isPrompting: pendingAction !== null,
    runWithoutPrompt,
    cancelExit() {
      setPendingAction(null);
      // A later screen can request the exit by returning to Home.
      if (!navigation.isFocused())
        navigation.dispatch(StackActions.popTo(route.name, route.params));
    },
    confirmExit() {
      setPendingAction(null);
      if (pendingAction !== null) runWithoutPrompt(() => navigation.dispatch(pendingAction));
    },
  };
}

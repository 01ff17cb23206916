import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Hides the screens from screen readers until the returned function is called. */
export type RegisterOverlay = () => () => void;

export const OverlayContext = createContext<RegisterOverlay | null>(null);

export function useRegisterOverlay(): RegisterOverlay {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

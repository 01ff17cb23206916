import { PortalProvider } from '@gorhom/portal';
import { type PropsWithChildren, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { OverlayContext, type RegisterOverlay } from '@/contexts/OverlayContext';
import { useTheme } from '@/contexts/ThemeContext';

export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const { tw } = useTheme();
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        {/* A collapsible view would reparent the native screens whenever `aria-hidden` changes. */}
        <View collapsable={false} aria-hidden={overlayCount > 0} style={tw`flex-1`}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

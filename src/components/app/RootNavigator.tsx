import { router, Stack, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from './runtimeContext';
import { ScreenGuard, takeDeferredLink } from './ScreenGuard';

export function RootNavigator() {
  const { store, services } = useRuntime();
  const status = useStore(store, (state) => state.status);
  const isOnMap = usePathname() === '/';

  useEffect(() => {
    const deferredLink = status === 'signedIn' && isOnMap ? takeDeferredLink() : null;
    if (deferredLink) router.push(deferredLink);
  }, [status, isOnMap]);

  if (status === 'starting') return null;
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <ScreenGuard routeName={route.name}>{children}</ScreenGuard>
        )}
      />
      {services.Overlay && <services.Overlay />}
    </>
  );
}

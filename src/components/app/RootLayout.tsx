import { router, Stack, usePathname } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { GuidanceHost } from '@/components/guidance/GuidanceHost';
import { UiProvider, useTheme, useUiFonts } from '@/components/ui';

import { BackToTabsFallback } from './BackToTabsFallback';
import { FailureScreen } from './FailureScreen';
import { useRuntime } from './runtimeContext';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { ScreenGuard, takeDeferredLink } from './ScreenGuard';

void preventAutoHideAsync();

function RootStack() {
  const { colors } = useTheme();
  const isSignedIn = useStore(useRuntime().store, ({ app }) => app !== null);
  const isOnMap = usePathname() === '/';

  useEffect(() => {
    const deferredLink = isSignedIn && isOnMap ? takeDeferredLink() : null;
    if (deferredLink) router.push(deferredLink);
  }, [isSignedIn, isOnMap]);

  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ route, children }) => (
        <ScreenErrorBoundary>
          <ScreenGuard routeName={route.name}>{children}</ScreenGuard>
        </ScreenErrorBoundary>
      )}
    />
  );
}

export function RootLayout() {
  const { store, services, settings, start } = useRuntime();
  const status = useStore(store, (state) => state.status);
  const isReady = useUiFonts() && status !== 'starting';

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <UiProvider settings={settings}>
        <BackToTabsFallback />
        {status === 'storageFailed' ? (
          <FailureScreen kind="storage" onRetry={start} />
        ) : (
          <RootStack />
        )}
        <GuidanceHost />
        {services.Overlay && <services.Overlay />}
      </UiProvider>
    </GestureHandlerRootView>
  );
}

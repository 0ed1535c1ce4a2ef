import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useRuntime } from './runtimeContext';

/**
 * A link that starts the app leaves no history, so Android's back button would exit. This opens the
 * tabs instead; a router anchor would load the map beneath every link. Render it before the
 * navigator: the newest listener is asked first, so a screen's own listener then takes precedence.
 */
export function BackToTabsFallback() {
  const { session } = useRuntime();
  const [firstSegment] = useSegments();

  const openTabs = useEffectEvent(() => {
    const canOpenTabs = Boolean(session.store.getState().user?.activeRvId);
    if (!canOpenTabs || firstSegment === '(tabs)' || router.canGoBack()) return false;
    router.replace('/');
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => openTabs());
    return () => subscription.remove();
  }, []);

  return null;
}

import '@/lib/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useEffect } from 'react';

import { RuntimeContext } from '@/components/app/runtimeContext';
import { createRuntime } from '@/lib/runtime';
import type { Services } from '@/lib/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  void runtime.start();
  registerRootComponent(function Root() {
    useEffect(() => services.speech.trackRootMount?.(), []);
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeContext>
    );
  });
}

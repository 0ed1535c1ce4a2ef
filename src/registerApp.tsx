import '@/lib/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { RuntimeContext } from '@/components/app/runtimeContext';
import { createRuntime } from '@/lib/runtime';
import type { Services } from '@/lib/services';

const routeContext = require.context('./app', true, /\.tsx$/);

export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  void runtime.start();
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routeContext} />
    </RuntimeContext>
  ));
}

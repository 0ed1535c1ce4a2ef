import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { RuntimeContext } from '@/components/app/runtimeContext';
import type { Runtime } from '@/lib/runtime';

import { addCleanup } from './cleanup';

// The router's testing library installs reanimated's mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

/** Renders the app's real routes at `initialUrl`. */
export function renderApp({ runtime }: { runtime: Runtime }, initialUrl = '/') {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <RuntimeContext value={runtime}>{children}</RuntimeContext>
  );
  const result = renderRouter('src/app', { initialUrl, wrapper });
  // renderRouter enables fake timers, which would stall the queries.
  jest.useRealTimers();
  // Screens unmount before their App closes, as they do at sign-out.
  addCleanup(cleanupAsync);
  return result;
}

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { App } from '@/lib/app';

import { AppContext } from './runtimeContext';

export function SignedInProvider({ app, children }: { app: App; children: ReactNode }) {
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.queryClient}>{children}</QueryClientProvider>
    </AppContext>
  );
}

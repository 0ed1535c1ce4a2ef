import { QueryClientProvider } from '@tanstack/react-query';
import { lazy, Suspense, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/lib/api/types';

import { LibraryPage } from '../library/LibraryPage';
import { SignInPage } from '../signIn/SignInPage';
import { ToastHost } from '../ui/Toast';
import { AccountContext, createAccount } from './account';
import { connection } from './browser';
import { useOpenTripId } from './navigation';
import { useThemeVariables } from './theme';

const WorkspacePage = lazy(() => import('../workspace/WorkspacePage'));

function SignedInPages({ user }: { user: User }) {
  const [account] = useState(createAccount);
  const context = useMemo(() => ({ ...account, user }), [account, user]);
  const tripId = useOpenTripId();
  useEffect(() => account.startSynchronization(), [account]);
  return (
    <AccountContext value={context}>
      <QueryClientProvider client={account.queryClient}>
        <Suspense>
          {tripId ? <WorkspacePage key={tripId} tripId={tripId} /> : <LibraryPage />}
        </Suspense>
      </QueryClientProvider>
    </AccountContext>
  );
}

export function PlannerApp() {
  const user = useStore(connection.session.store, (state) => state.user);
  useThemeVariables();
  return (
    <>
      {user ? <SignedInPages key={user.id} user={user} /> : <SignInPage />}
      <ToastHost />
    </>
  );
}

import { Redirect, useFocusEffect, useNavigation, usePathname } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, useEffect, type ReactNode } from 'react';
import { create, useStore } from 'zustand';

import { useRuntime } from './runtimeContext';
import { SignedInProvider } from './SignedInProvider';

const SIGN_IN_ROUTE = 'sign-in';
const RV_SETUP_ROUTE = 'rv/setup';

/** A trip link that was opened before sign-in. It opens once the user has an RV. */
const useDeferredLink = create<{ path: string | null }>(() => ({ path: null }));

/** Makes `routeName` the only screen, so that no earlier one waits beneath it. */
function ResetHistory({ routeName }: { routeName: string }) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.dispatch(CommonActions.reset({ routes: [{ name: routeName }] })),
      [navigation, routeName],
    ),
  );
  return null;
}

function RedirectToSignIn() {
  const pathname = usePathname();
  useEffect(() => {
    if (pathname.startsWith('/trips/')) useDeferredLink.setState({ path: pathname });
  }, [pathname]);
  return <ResetHistory routeName={SIGN_IN_ROUTE} />;
}

export function takeDeferredLink(): string | null {
  const { path } = useDeferredLink.getState();
  useDeferredLink.setState({ path: null });
  return path;
}

/** Sends the user to sign-in, then to RV setup, before any other screen renders. */
export function ScreenGuard({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { store, session } = useRuntime();
  const app = useStore(store, (state) => state.app);
  const hasRv = useStore(session.store, ({ user }) => user?.activeRvId !== null);

  if (app === null) return routeName === SIGN_IN_ROUTE ? children : <RedirectToSignIn />;
  if (!hasRv && routeName !== RV_SETUP_ROUTE) return <ResetHistory routeName={RV_SETUP_ROUTE} />;
  if (routeName === SIGN_IN_ROUTE) return <Redirect href="/" />;
  return (
    <SignedInProvider key={app.userId} app={app}>
      {children}
    </SignedInProvider>
  );
}

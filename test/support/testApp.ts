import type { QueryClient } from '@tanstack/react-query';

import type { User } from '@/lib/api/types';
import { createRuntime } from '@/lib/runtime';

import { addAccountEndpoints, buildUser, VALID_CODE } from '../fakes/api/accounts';
import { FakeApi } from '../fakes/api/fakeApi';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { addCleanup } from './cleanup';

interface TestOptions {
  user?: Partial<User>;
  /** Pass an earlier test app's services to simulate a restart on the same phone. */
  services?: FakeServices;
  fakeApi?: FakeApi;
}

/** The collector's five-minute timers would keep Jest running after the last test. */
function disableGarbageCollection(queryClient: QueryClient) {
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
}

/** The real runtime on fake services and a fake server, with nobody signed in yet. */
export async function createTestRuntime(options: TestOptions = {}) {
  const { services = createFakeServices(), fakeApi = new FakeApi() } = options;
  const account = addAccountEndpoints(fakeApi, buildUser(options.user));
  const runtime = createRuntime(services);
  runtime.http.defaults.adapter = fakeApi.adapter;
  runtime.store.subscribe(({ app }) => app && disableGarbageCollection(app.queryClient));
  addCleanup(async () => {
    fakeApi.isReachable = true;
    runtime.connectivity.stop();
    await runtime.applySession();
    await runtime.store.getState().app?.close();
  });
  await runtime.start();

  function setOnline(isOnline: boolean) {
    fakeApi.isReachable = isOnline;
    runtime.connectivity.reportReachability(isOnline);
  }
  return { runtime, services, fakeApi, account, setOnline };
}

export async function createTestApp(options: TestOptions = {}) {
  const context = await createTestRuntime(options);
  const { runtime, account } = context;
  if (runtime.store.getState().app === null) {
    await runtime.session.verifyCode(account.user.email, VALID_CODE);
    await runtime.applySession();
  }
  return { ...context, app: runtime.store.getState().app! };
}

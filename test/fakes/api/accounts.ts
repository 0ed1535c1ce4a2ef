import type { Schemas, User } from '@/lib/api/types';

import { createApiError, type FakeApi } from './fakeApi';

export const VALID_CODE = '123456';

export function buildRv(values: Partial<Schemas['RvProfile']> = {}): Schemas['RvProfile'] {
  return {
    id: 'rv-1',
    userId: 'user-1',
    name: 'Big Sky',
    type: 'classA',
    heightM: 3.8,
    lengthM: 11,
    widthM: 2.6,
    weightKg: 9000,
    towing: false,
    towLengthM: null,
    towWeightKg: null,
    carriesPropane: true,
    odometerKm: null,
    ...values,
  };
}

export function buildUser(values: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'sam@example.com',
    displayName: 'Sam',
    role: 'rver',
    verified: false,
    verificationRequested: false,
    pro: false,
    proExpiresAt: null,
    activeRvId: 'rv-1',
    voiceRate: 1,
    createdAt: '2027-01-01T00:00:00Z',
    ...values,
  };
}

export const PRO_STANDING = { pro: true, proExpiresAt: '2099-01-01T00:00:00Z' };

/** Adds the account and RV endpoints, and returns their mutable state. */
export function addAccountEndpoints(api: FakeApi, user: User) {
  const state = { user, rvs: user.activeRvId ? [buildRv({ id: user.activeRvId })] : [] };
  const buildSignIn = () => ({ accessToken: 'access', refreshToken: 'refresh', user: state.user });
  const updateUser = (values: Partial<User>) => (state.user = { ...state.user, ...values });

  function updateRv(id: string, values: Partial<Schemas['RvProfile']> | undefined) {
    const rv = state.rvs.find((candidate) => candidate.id === id);
    if (!rv) throw createApiError(404, 'not_found');
    return Object.assign(rv, values);
  }

  api.handleRaw('get', '/health', () => ({ status: 200, data: { status: 'ok' } }));
  api.handle('post', '/auth/code', () => undefined);
  api.handle('post', '/auth/verify', ({ body }) => {
    if (body.code !== VALID_CODE) throw createApiError(401, 'invalid_code');
    return buildSignIn();
  });
  api.handle('post', '/auth/refresh', buildSignIn);
  api.handle('post', '/auth/sign-out', () => undefined);
  api.handle('get', '/me', () => state.user);
  api.handle('patch', '/me', ({ body }) => updateUser(body));
  api.handle('delete', '/me', () => undefined);
  api.handle('get', '/rvs', () => ({ results: state.rvs, next: null }));
  api.handle('post', '/rvs', ({ body }) => {
    const rv = buildRv({ id: `rv-${state.rvs.length + 1}`, ...body });
    state.rvs.push(rv);
    updateUser({ activeRvId: state.user.activeRvId ?? rv.id });
    return rv;
  });
  api.handle('put', '/rvs/{id}', ({ path, body }) => updateRv(path.id, body));
  api.handle('patch', '/rvs/{id}', ({ path, body }) => updateRv(path.id, body));
  api.handle('post', '/rvs/{id}/activate', ({ path }) => updateUser({ activeRvId: path.id }));
  api.handle('delete', '/rvs/{id}', ({ path }) => {
    state.rvs = state.rvs.filter((rv) => rv.id !== path.id);
    if (state.user.activeRvId === path.id) updateUser({ activeRvId: state.rvs[0]?.id ?? null });
    return undefined;
  });
  return state;
}

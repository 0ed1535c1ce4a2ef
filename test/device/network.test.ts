import { addNetworkStateListener, type NetworkState, NetworkStateType } from 'expo-network';

import { network } from '@/device/network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
}));

const CELLULAR = { type: NetworkStateType.CELLULAR, isConnected: true, isInternetReachable: true };

function countChanges(states: NetworkState[]): number {
  const listener = jest.fn();
  network.onChange(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  states.forEach((state) => emitState({ ...state }));
  return listener.mock.calls.length;
}

test('a repeated network state is reported once', () => {
  expect(countChanges([CELLULAR, CELLULAR, CELLULAR])).toBe(1);
});

test('a switch from cellular to Wi-Fi is reported', () => {
  expect(countChanges([CELLULAR, { ...CELLULAR, type: NetworkStateType.WIFI }])).toBe(2);
});

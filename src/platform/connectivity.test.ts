import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function emitNetworkState(isConnected: boolean | null) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);
}

describe('createConnectivity', () => {
  it('turns off the reachability requests', () => {
    createConnectivity();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it('counts an unknown state as online', () => {
    const connectivity = createConnectivity();

    emitNetworkState(null);

    expect(connectivity.isOnline()).toBe(true);
  });

  it('notifies a listener of changes only', () => {
    const states: boolean[] = [];
    createConnectivity().subscribe((isOnline) => states.push(isOnline));

    [true, false, false, true].forEach(emitNetworkState);

    expect(states).toEqual([false, true]);
  });
});

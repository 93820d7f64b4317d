import { AppState } from 'react-native';

import { appLifecycle } from './appLifecycle';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);

describe('appLifecycle', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ] as const)('reports the state %s as isActive=%s', (state, expectedIsActive) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);

    addEventListener.mock.lastCall?.[1](state);

    expect(listener).toHaveBeenCalledWith(expectedIsActive);
  });

  it('removes its subscription when unsubscribed', () => {
    appLifecycle.subscribe(jest.fn())();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

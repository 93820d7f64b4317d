import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

describe('haptics', () => {
  it.each(['success', 'warning', 'error'] as const)('plays %s as a notification', (effect) => {
    haptics.playEffect(effect);

    expect(notificationAsync).toHaveBeenLastCalledWith(effect);
  });

  it('plays a selection with the selection feedback', () => {
    haptics.playEffect('selection');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
});

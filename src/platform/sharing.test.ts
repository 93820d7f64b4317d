import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

describe('sharing', () => {
  it('copies text to the clipboard', async () => {
    await sharing.copyText('Dear Ana');

    expect(setStringAsync).toHaveBeenCalledWith('Dear Ana');
  });

  it('reads the text on the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('Dear Ana');

    expect(await sharing.readCopiedText()).toBe('Dear Ana');
  });

  it('opens the share sheet with the text as its message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('Dear Ana');

    expect(Share.share).toHaveBeenCalledWith({ message: 'Dear Ana' });
  });
});

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSharing } from './fileSharing';

// jest-expo supplies an in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT_FILE = { baseName: 'words', extension: 'csv', text: 'café' } as const;

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.calls[0]?.[0] ?? '');
}

beforeEach(() => jest.resetAllMocks());

describe('fileSharing', () => {
  it('names the file and its type', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/words\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('keeps the file for an app that reads it after the share sheet has closed', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    expect(await getSharedFile().text()).toBe(TEXT_FILE.text);
  });

  it('deletes the shared files on request', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    fileSharing.deleteSharedFiles();

    expect(getSharedFile().exists).toBe(false);
  });
});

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

  it('keeps the text in the file while the share sheet is open', async () => {
    let sharedText;
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      sharedText = await new File(uri).text();
    });

    await fileSharing.shareFile(TEXT_FILE);

    expect(sharedText).toBe(TEXT_FILE.text);
  });

  it('deletes the file once the share sheet has closed', async () => {
    await fileSharing.shareFile(TEXT_FILE);

    expect(getSharedFile().exists).toBe(false);
  });

  it('deletes the file when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('no activity'));

    await expect(fileSharing.shareFile(TEXT_FILE)).rejects.toThrow('no activity');

    expect(getSharedFile().exists).toBe(false);
  });
});

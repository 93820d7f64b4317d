import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from './services';

const DIRECTORY_NAME = 'shared-files';
const FILE_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const fileSharing: FileSharing = {
  async shareFile({ baseName, extension, text }) {
    const file = new File(Paths.cache, DIRECTORY_NAME, `${baseName}.${extension}`);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, FILE_TYPES[extension]);
  },
  deleteSharedFiles() {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};

import type { FileSharing } from '@/platform/services';

/** Downloads the file, because a desktop browser has no share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ baseName, extension, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = `${baseName}.${extension}`;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => undefined,
};

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { createDownloadError } from '../fileDownload';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-file-system reports an error status only in its message. Android's message has the colon. */
const ERROR_STATUS_PATTERN = /response has status:? (\d{3})/;

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

export const fileExportAdapters = {
  /**
   * Streams a 2xx response to the cache directory, and resolves to a file for `shareFile`.
   * `onProgress` gets `{ bytesWritten, totalBytes }`; `totalBytes` is -1 without a Content-Length.
   */
  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    // Another app can still be reading an earlier export that has the same file name.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const destination = new File(directory, fileName);
      return await File.downloadFileAsync(url, destination, { headers, signal, onProgress });
    } catch (error) {
      // Android leaves the partial file of an interrupted download.
      deleteDirectory(directory);
      const statusMatch = error.message.match(ERROR_STATUS_PATTERN);
      throw statusMatch ? createDownloadError(Number(statusMatch[1])) : error;
    }
  },

  /** Resolves when the share sheet closes. The receiving app may read the file after that. */
  shareFile: (file, mimeType) => Sharing.shareAsync(file.uri, { mimeType, dialogTitle: file.name }),

  deleteExportedFiles: () => deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
};

import { createDownloadError } from '@wakala/mobile/services/fileDownload';

/** Keeps an export in memory, and saves it as a browser download instead of sharing it. */
export const fileExportAdapters = {
  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw createDownloadError(response.status);

    const totalBytes = Number(response.headers.get('content-length') ?? -1);
    const chunks = [];
    let bytesWritten = 0;
    await response.body.pipeTo(
      new WritableStream({
        write(chunk) {
          chunks.push(chunk);
          bytesWritten += chunk.length;
          onProgress({ bytesWritten, totalBytes });
        },
      }),
    );
    return new File(chunks, fileName);
  },

  async shareFile(file) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteExportedFiles() {},
};

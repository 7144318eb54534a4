import { useFocusEffect } from '@react-navigation/native';
import { MIME_TYPES_BY_FORMAT } from '@wakala/domain/exportFiles';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { downloadApiFile } from '../services/fileDownload';
import useAdapters from './useAdapters';
import useSubmission from './useSubmission';

/**
 * `startExport(format)` downloads the `{ url, params, fileName }` that `buildRequest(format)`
 * returns, and opens the share sheet. `progress` is `{ format, bytesWritten, totalBytes }` during
 * the download, and otherwise null. Leaving the screen cancels the download.
 */
export default function useFileExport(buildRequest) {
  const dispatch = useDispatch();
  const { downloadFile, shareFile } = useAdapters();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  async function downloadAndShareFile(format) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (byteCounts) => setProgress({ format, ...byteCounts });
    onProgress({ bytesWritten: 0, totalBytes: -1 });
    const file = await dispatch(
      downloadApiFile(downloadFile, { ...buildRequest(format), signal, onProgress }),
    ).finally(() => setProgress(null));
    if (file) await shareFile(file, MIME_TYPES_BY_FORMAT[format]);
  }

  const cancelExport = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  const submission = useSubmission({ sendRequest: downloadAndShareFile });
  return { startExport: submission.submit, cancelExport, progress };
}

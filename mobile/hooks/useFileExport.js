import { useFocusEffect } from '@react-navigation/native';
import { MIME_TYPES_BY_FORMAT } from '@wakala/domain/exportFiles';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { downloadApiFile } from '../services/fileDownload';
import useAdapters from './useAdapters';
import useSubmission from './useSubmission';

const INITIAL_PROGRESS = { bytesWritten: 0, totalBytes: -1 };

/**
 * Downloads the API route `url` and opens the share sheet. `progress` is
 * `{ bytesWritten, totalBytes }` during the download, and otherwise null. Leaving the screen
 * cancels the download. `failureHandlers` is passed to useSubmission.
 */
export default function useFileExport({ url, params, fileName, format, failureHandlers }) {
  const dispatch = useDispatch();
  const { downloadFile, shareFile } = useAdapters();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  async function downloadAndShareFile() {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(INITIAL_PROGRESS);
    const file = await dispatch(
      downloadApiFile(downloadFile, { url, params, fileName, signal, onProgress: setProgress }),
    ).finally(() => setProgress(null));
    if (file) await shareFile(file, MIME_TYPES_BY_FORMAT[format]);
  }

  const cancelExport = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelExport, [cancelExport]));

  const submission = useSubmission({ sendRequest: downloadAndShareFile, failureHandlers });
  return { startExport: submission.submit, cancelExport, progress };
}

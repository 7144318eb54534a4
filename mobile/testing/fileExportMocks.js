import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

/**
 * Stands in for the native download, over the test network. It follows FileSystemDownload.swift
 * and FileSystemDownload.kt in expo-file-system: an error status rejects before anything is written.
 */
async function downloadOverTestNetwork(url, destination, { headers, signal, onProgress }) {
  const { origin, pathname, searchParams } = new URL(url);
  const { status, data } = await axios.get(pathname, {
    baseURL: origin,
    params: Object.fromEntries(searchParams),
    headers,
    signal,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  if (status !== 200) throw createStatusError(status);
  destination.write(data);
  onProgress({ bytesWritten: data.length, totalBytes: data.length });
  return destination;
}

export function createStatusError(status) {
  const separator = Platform.select({ ios: ' ', android: ': ' });
  return new Error(`Unable to download a file: response has status${separator}${status}`);
}

/** Mocks the native download, which writes to jest-expo's in-memory files. Mock expo-sharing too. */
export function mockFileExport() {
  const downloadMock = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(downloadOverTestNetwork);
  const shareMock = jest.mocked(Sharing.shareAsync);

  async function waitForSharedFile() {
    await waitFor(() => expect(shareMock).toHaveBeenCalled());
    const [uri] = shareMock.mock.lastCall;
    return new File(uri);
  }

  /** The next download writes part of its file, reports `progress`, and waits to be aborted. */
  function stallNextDownload(progress) {
    downloadMock.mockImplementationOnce((url, destination, { signal, onProgress }) => {
      destination.write('partial content');
      onProgress(progress);
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The download was aborted')));
      });
    });
  }

  return { downloadMock, shareMock, waitForSharedFile, stallNextDownload };
}

export function listCachedFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listCachedFileNames(entry) : entry.name));
}

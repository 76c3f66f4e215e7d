// Downloads into the cache first, so that a failed or partial download never
// reaches a directory that the rider can see.
import * as fileSystem from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import moment from 'moment';
import { PermissionsAndroid, Platform } from 'react-native';
import type {
  FileDownload,
  FileDownloadResult,
  FileService,
} from '../ports/files.ts';
import { createRiderStore } from '../stores/createRiderStore.ts';

const DOWNLOAD_TIMEOUT_MS = 10_000;
const LAST_API_LEVEL_WITH_STORAGE_PERMISSION = 29;

function getCachePath(fileName: string): string {
  return `${fileSystem.CachesDirectoryPath}/${fileName}`;
}

async function deleteCachedFile(fileName: string): Promise<void> {
  // `unlink` rejects if the file does not exist.
  await fileSystem.unlink(getCachePath(fileName)).catch(() => undefined);
}

// The calendar app reads its file from our cache at a time that we can't know.
// The file holds addresses, so the next one or a sign-out deletes it.
const calendarFileStore = createRiderStore<{ fileName: string | null }>(
  { fileName: null },
  { name: 'calendarFile', version: 1 }
);
calendarFileStore.subscribe((current, previous) => {
  if (previous.fileName && previous.fileName !== current.fileName) {
    void deleteCachedFile(previous.fileName);
  }
});

/** Resolves to the HTTP status, whether or not it is a success. */
function fetchToPath(
  { url, sessionToken }: FileDownload,
  path: string
): Promise<number> {
  return new Promise((resolve, reject) => {
    const { promise } = fileSystem.downloadFile({
      fromUrl: url,
      toFile: path,
      headers: { Authorization: `Bearer ${sessionToken}` },
      cacheable: false,
      connectionTimeout: DOWNLOAD_TIMEOUT_MS,
      readTimeout: DOWNLOAD_TIMEOUT_MS,
      // After a resumable interruption on iOS, `promise` never settles.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    promise.then(result => resolve(result.statusCode), reject);
  });
}

async function downloadAndDeliver(
  download: FileDownload,
  deliverFile: (cachePath: string) => Promise<FileDownloadResult>
): Promise<FileDownloadResult> {
  const cachePath = getCachePath(download.fileName);
  try {
    const httpStatus = await fetchToPath(download, cachePath);
    if (httpStatus !== 200) return { status: 'http_error', httpStatus };
    return await deliverFile(cachePath);
  } catch {
    await deleteCachedFile(download.fileName);
    return { status: 'failed' };
  }
}

function addSuffix(fileName: string, suffix: string): string {
  return fileName.replace(/\.\w+$/, extension => suffix + extension);
}

/** Resolves to the name used, which is numbered if `fileName` is taken. */
async function moveToDirectory(
  sourcePath: string,
  directory: string,
  fileName: string
): Promise<string> {
  let unusedName = fileName;
  let copyNumber = 1;
  while (await fileSystem.exists(`${directory}/${unusedName}`)) {
    copyNumber += 1;
    unusedName = addSuffix(fileName, `-${copyNumber}`);
  }
  await fileSystem.moveFile(sourcePath, `${directory}/${unusedName}`);
  return unusedName;
}

async function requestStoragePermission(): Promise<boolean> {
  if (Number(Platform.Version) > LAST_API_LEVEL_WITH_STORAGE_PERMISSION) {
    return true;
  }
  const result = await PermissionsAndroid.request(
    'android.permission.WRITE_EXTERNAL_STORAGE'
  );
  return result === 'granted';
}

async function saveToDownloads(
  download: FileDownload
): Promise<FileDownloadResult> {
  if (!(await requestStoragePermission()))
    return { status: 'permission_denied' };

  return downloadAndDeliver(download, async cachePath => {
    const directory = fileSystem.DownloadDirectoryPath;
    // Scoped storage can hide a file that an earlier installation saved, while
    // still refusing to overwrite it.
    const timestamp = moment().format('-YYYYMMDD-HHmmss');
    const timestampedName = addSuffix(download.fileName, timestamp);
    const fileName = await moveToDirectory(
      cachePath,
      directory,
      timestampedName
    );
    // Android 10 and older list a file only after it has been indexed.
    await fileSystem.scanFile(`${directory}/${fileName}`);
    return { status: 'saved', fileName, directory: 'Downloads' };
  });
}

function saveToDocuments(download: FileDownload): Promise<FileDownloadResult> {
  return downloadAndDeliver(download, async cachePath => {
    const directory = fileSystem.DocumentDirectoryPath;
    const fileName = await moveToDirectory(
      cachePath,
      directory,
      download.fileName
    );
    return { status: 'saved', fileName, directory: 'Files' };
  });
}

export const nativeFiles: FileService = {
  downloadFile: Platform.OS === 'android' ? saveToDownloads : saveToDocuments,
  openCalendarFile: download =>
    downloadAndDeliver(download, async cachePath => {
      await calendarFileStore.setState({ fileName: download.fileName });
      await viewDocument({
        uri: encodeURI(`file://${cachePath}`),
        mimeType: 'text/calendar',
      });
      return { status: 'opened' };
    }),
};

import { downloadFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { PermissionsAndroid, Platform } from 'react-native';
import { clearRiderStores } from '../../stores/createRiderStore.ts';
import { nativeFiles } from '../nativeFiles.ts';

const mockPaths = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  DownloadDirectoryPath: '/downloads',
  downloadFile: jest.fn(),
  scanFile: jest.fn(),
  exists: async path => mockPaths.has(path),
  unlink: async path => {
    if (!mockPaths.delete(path)) throw new Error('ENOENT');
  },
  moveFile: async (sourcePath, targetPath) => {
    if (!mockPaths.delete(sourcePath)) throw new Error('ENOENT');
    mockPaths.add(targetPath);
  },
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));

const RECEIPT = {
  url: 'https://api.evenfare.test/rides/1/receipt.pdf',
  sessionToken: 'session-token',
  fileName: 'receipt.pdf',
};
const EXPECTED_STEM = Platform.select({
  ios: '/documents/receipt',
  android: '/downloads/receipt-20270314-050000',
});

/** Writes the target file whatever the outcome, as a partial download does. */
function mockDownload(getResult) {
  downloadFile.mockImplementation(options => {
    mockPaths.add(options.toFile);
    return { jobId: 1, promise: getResult(options) };
  });
}

function mockSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 14, 5) });
  mockPaths.clear();
  mockSystemVersion(36);
  mockDownload(async () => ({ statusCode: 200 }));
});

test('saves a download where the rider can find it', async () => {
  const result = await nativeFiles.downloadFile(RECEIPT);
  expect(result).toMatchObject({
    status: 'saved',
    directory: Platform.select({ ios: 'Files', android: 'Downloads' }),
  });
  expect([...mockPaths]).toEqual([`${EXPECTED_STEM}.pdf`]);
});

test('sends the session token', async () => {
  await nativeFiles.downloadFile(RECEIPT);
  expect(downloadFile.mock.lastCall[0].headers).toEqual({
    Authorization: 'Bearer session-token',
  });
});

test('keeps an earlier file of the same name', async () => {
  await nativeFiles.downloadFile(RECEIPT);
  await nativeFiles.downloadFile(RECEIPT);
  expect([...mockPaths]).toEqual([
    `${EXPECTED_STEM}.pdf`,
    `${EXPECTED_STEM}-2.pdf`,
  ]);
});

test('saves nothing when the server answers 401', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 401 }),
  });
  const result = await nativeFiles.downloadFile(RECEIPT);
  expect(result).toEqual({ status: 'http_error', httpStatus: 401 });
  expect([...mockPaths]).toEqual([]);
});

test('deletes a partial download', async () => {
  mockDownload(() => Promise.reject(new Error('Connection reset')));
  expect(await nativeFiles.downloadFile(RECEIPT)).toEqual({ status: 'failed' });
  expect([...mockPaths]).toEqual([]);
});

test('fails when a download pauses as resumable', async () => {
  mockDownload(options => new Promise(() => options.resumable({ jobId: 1 })));
  expect(await nativeFiles.downloadFile(RECEIPT)).toEqual({ status: 'failed' });
});

test('hands a calendar file to the system', async () => {
  const result = await nativeFiles.openCalendarFile({
    ...RECEIPT,
    fileName: 'ride.ics',
  });
  expect(result).toEqual({ status: 'opened' });
  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/ride.ics',
    mimeType: 'text/calendar',
  });
});

test('a sign-out deletes the cached calendar file', async () => {
  await nativeFiles.openCalendarFile({ ...RECEIPT, fileName: 'ride.ics' });
  expect([...mockPaths]).toEqual(['/cache/ride.ics']);
  await clearRiderStores();
  expect([...mockPaths]).toEqual([]);
});

test('fails when no app opens a calendar file', async () => {
  viewDocument.mockRejectedValueOnce(new Error('UNABLE_TO_OPEN_FILE_TYPE'));
  expect(await nativeFiles.openCalendarFile(RECEIPT)).toEqual({
    status: 'failed',
  });
});

test('needs the storage permission only on Android 10 and older', async () => {
  mockSystemVersion(29);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const { status } = await nativeFiles.downloadFile(RECEIPT);
  expect(status).toBe(
    Platform.select({ ios: 'saved', android: 'permission_denied' })
  );
});

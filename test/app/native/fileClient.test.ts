import './nativeLibraryMocks';
import Share from 'react-native-share';
import {fileClient} from '../../../src/platform/native/fileClient';
import {downloadFile, files, resetFileSystem, stopDownload, writeFile} from './fakeFileSystem';

const PATH = 'invoices/bill-1.pdf';
const INVOICE_URL = 'https://files.example.com/bill-1.pdf';
const TIMEOUT_MS = 30_000;

/** Makes the next download write a body, then settle as `getResult` does. */
function mockDownload(getResult) {
  downloadFile.mockImplementationOnce(({toFile}) => ({
    jobId: 7,
    promise: writeFile(toFile, '%PDF-1.7', 'utf8').then(getResult),
  }));
}

afterEach(() => {
  resetFileSystem();
  jest.useRealTimers();
});

describe('saveFile', () => {
  it('writes the decoded content, creating parent directories', async () => {
    await fileClient.saveFile(PATH, btoa('%PDF-1.7'));

    expect([...files]).toEqual([[`/cache/user-files/${PATH}`, Buffer.from('%PDF-1.7')]]);
  });

  it('replaces an existing file', async () => {
    await fileClient.saveFile(PATH, btoa('old'));

    await fileClient.saveFile(PATH, btoa('new'));

    expect(await fileClient.readFileHeader(PATH, 3)).toBe('new');
  });
});

describe('readFileHeader', () => {
  it('returns byteCount bytes, one character each', async () => {
    await fileClient.saveFile(PATH, btoa('\xFF\xD8\xFF\xE0'));

    expect(await fileClient.readFileHeader(PATH, 2)).toBe('\xFF\xD8');
  });
});

describe('downloadFile', () => {
  it('stores the body of a 200 response', async () => {
    mockDownload(() => ({statusCode: 200}));

    await fileClient.downloadFile(PATH, INVOICE_URL, TIMEOUT_MS);

    expect(await fileClient.readFileHeader(PATH, 5)).toBe('%PDF-');
  });

  it.each([
    ['HTTP status 303', () => ({statusCode: 303})],
    ['HTTP status 403', () => ({statusCode: 403})],
    ['HTTP status 500', () => ({statusCode: 500})],
    ['ECONNRESET', () => Promise.reject(new Error('ECONNRESET'))],
  ])('rejects with %s and leaves no file', async (expectedMessage, getResult) => {
    mockDownload(getResult);

    await expect(fileClient.downloadFile(PATH, INVOICE_URL, TIMEOUT_MS)).rejects.toThrow(
      expectedMessage,
    );

    expect(files.size).toBe(0);
  });

  it('stops a download that exceeds timeoutMs and leaves no file', async () => {
    jest.useFakeTimers();
    mockDownload(() => new Promise(() => {}));

    await Promise.all([
      expect(fileClient.downloadFile(PATH, INVOICE_URL, TIMEOUT_MS)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(TIMEOUT_MS),
    ]);

    expect(stopDownload).toHaveBeenCalledWith(7);
    expect(files.size).toBe(0);
  });

  it('does not expose a partial file at path', async () => {
    let hasPartialFile;
    mockDownload(async () => {
      hasPartialFile = await fileClient.hasFile(PATH);
      return {statusCode: 200};
    });

    await fileClient.downloadFile(PATH, INVOICE_URL, TIMEOUT_MS);

    expect(hasPartialFile).toBe(false);
  });
});

describe('shareFile', () => {
  it('shares an encoded file URL, with dismissal not an error', async () => {
    await fileClient.shareFile('Bills #1.csv', 'text/csv');

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/user-files/Bills%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(fileClient.shareFile(PATH, 'application/pdf')).rejects.toThrow('not_available');
  });
});

describe.each([
  ['deleteFile', () => fileClient.deleteFile(PATH)],
  ['deleteAllFiles', () => fileClient.deleteAllFiles()],
])('%s', (_name, runDelete) => {
  it('removes the file', async () => {
    await fileClient.saveFile(PATH, btoa('%PDF-1.7'));

    await runDelete();

    expect(await fileClient.hasFile(PATH)).toBe(false);
  });

  it('resolves when no file exists', async () => {
    await expect(runDelete()).resolves.toBeUndefined();
  });
});

import * as fs from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileClient} from '../FileClient';
import {getAbsolutePath, getFileUrl, ROOT_DIRECTORY} from './filePaths';

let temporaryFileCount = 0;

async function unlinkIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Writes through a temporary file, so that an interrupted write leaves no partial file at `path`. */
async function replaceFile(
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  temporaryFileCount += 1;
  const temporaryPath = `${absolutePath}.${temporaryFileCount}.tmp`;

  await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  // On iOS, moveFile rejects when the destination exists.
  await unlinkIfExists(absolutePath);
  try {
    await writeContent(temporaryPath);
    await fs.moveFile(temporaryPath, absolutePath);
  } finally {
    await unlinkIfExists(temporaryPath);
  }
}

async function downloadToFile(toFile: string, url: string, timeoutMs: number): Promise<void> {
  const {jobId, promise} = fs.downloadFile({
    fromUrl: url,
    toFile,
    connectionTimeout: timeoutMs,
    readTimeout: timeoutMs,
    // A copy in the iOS URL cache would survive deleteAllFiles.
    cacheable: false,
  });

  const {statusCode} = await new Promise<fs.DownloadResultT>((resolve, reject) => {
    // On iOS, `promise` never settles after an interruption that could be resumed.
    const timer = setTimeout(() => {
      fs.stopDownload(jobId);
      reject(new Error(`Download timed out after ${timeoutMs} ms`));
    }, timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });

  if (statusCode < 200 || statusCode >= 300) {
    throw new Error(`Download failed with HTTP status ${statusCode}`);
  }
}

export const fileClient: FileClient = {
  hasFile: path => fs.exists(getAbsolutePath(path)),

  saveFile: (path, contentBase64) =>
    replaceFile(path, temporaryPath => fs.writeFile(temporaryPath, contentBase64, 'base64')),

  downloadFile: (path, url, timeoutMs) =>
    replaceFile(path, temporaryPath => downloadToFile(temporaryPath, url, timeoutMs)),

  // The library's 'ascii' encoding is Latin-1: one character per byte.
  readFileHeader: (path, byteCount) => fs.read(getAbsolutePath(path), byteCount, 0, 'ascii'),

  async shareFile(path, mimeType) {
    await Share.open({url: getFileUrl(path), type: mimeType, failOnCancel: false});
  },

  deleteFile: path => unlinkIfExists(getAbsolutePath(path)),

  deleteAllFiles: () => unlinkIfExists(ROOT_DIRECTORY),
};

// An in-memory react-native-fs that rejects where the native module does on either platform.
import path from 'node:path';

export const files = new Map();
const directories = new Set();

export function resetFileSystem() {
  files.clear();
  directories.clear();
}

export const CachesDirectoryPath = '/cache';
export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

export async function exists(entryPath) {
  return files.has(entryPath) || directories.has(entryPath);
}

export async function mkdir(directory) {
  for (let ancestor = directory; ancestor !== '/'; ancestor = path.dirname(ancestor)) {
    directories.add(ancestor);
  }
}

export async function writeFile(filePath, content, encoding) {
  if (!directories.has(path.dirname(filePath))) {
    throw new Error(`ENOENT: ${filePath}`);
  }
  files.set(filePath, Buffer.from(content, encoding));
}

export async function read(filePath, length, position, encoding) {
  const bytes = files.get(filePath).subarray(position, position + length);
  return bytes.toString(encoding === 'ascii' ? 'latin1' : encoding);
}

export async function moveFile(sourcePath, destinationPath) {
  if (files.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  files.set(destinationPath, files.get(sourcePath));
  files.delete(sourcePath);
}

export async function unlink(targetPath) {
  if (!(await exists(targetPath))) {
    throw new Error(`ENOENT: ${targetPath}`);
  }
  for (const entryPath of [...files.keys(), ...directories]) {
    if (`${entryPath}/`.startsWith(`${targetPath}/`)) {
      files.delete(entryPath);
      directories.delete(entryPath);
    }
  }
}

import type {FileClient} from '../../src/platform/FileClient';

// Cache Storage survives a reload, as the phone's files survive a restart.
const CACHE_NAME = 'files';

function getCacheUrl(path: string): string {
  return `/files/${encodeURIComponent(path)}`;
}

async function writeFile(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheUrl(path), new Response(blob));
}

export async function readFile(path: string): Promise<Blob> {
  const response = await caches.match(getCacheUrl(path));
  if (response === undefined) {
    throw new Error(`path ${path} not found`);
  }
  return response.blob();
}

export const fileClient: FileClient = {
  hasFile: async path => (await caches.match(getCacheUrl(path))) !== undefined,
  saveFile: (path, contentBase64) =>
    writeFile(
      path,
      new Blob([Uint8Array.from(atob(contentBase64), character => character.charCodeAt(0))]),
    ),
  async downloadFile(path, url, timeoutMs) {
    const response = await fetch(url, {signal: AbortSignal.timeout(timeoutMs)});
    if (!response.ok) {
      throw new Error(`url ${url} returned status ${response.status}`);
    }
    await writeFile(path, await response.blob());
  },
  readFileHeader: async (path, byteCount) => (await readFile(path)).slice(0, byteCount).text(),
  // A download stands in for the share sheet.
  async shareFile(path, mimeType) {
    const href = URL.createObjectURL(new Blob([await readFile(path)], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: path.split('/').at(-1)}).click();
  },
  async deleteFile(path) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(getCacheUrl(path));
  },
  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};

/**
 * Manages the signed-in user's files. Each `path` is relative to one cache
 * directory, and missing parent directories are created on write.
 */
export interface FileClient {
  hasFile(path: string): Promise<boolean>;
  saveFile(path: string, contentBase64: string): Promise<void>;
  /** Rejects on a non-2xx status, a network error or a timeout, and then leaves no file at `path`. */
  downloadFile(path: string, url: string, timeoutMs: number): Promise<void>;
  /** Returns up to `byteCount` leading bytes, one character per byte. */
  readFileHeader(path: string, byteCount: number): Promise<string>;
  /** Opens the share sheet. Resolves also when the user dismisses it. */
  shareFile(path: string, mimeType: string): Promise<void>;
  /** Resolves also when `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

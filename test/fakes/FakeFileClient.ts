import type {FileClient} from '../../src/platform/FileClient';

export class FakeFileClient implements FileClient {
  files = new Map<string, Buffer>();
  /** The body of each URL, or the error with which its download rejects. Any other URL is a 404. */
  responses = new Map<string, string | Error>();
  sharedFiles: {path: string; mimeType: string; content: string | undefined}[] = [];

  async hasFile(path: string) {
    return this.files.has(path);
  }

  async saveFile(path: string, contentBase64: string) {
    this.files.set(path, Buffer.from(contentBase64, 'base64'));
  }

  async downloadFile(path: string, url: string) {
    const response = this.responses.get(url) ?? new Error(`url ${url} returned status 404`);
    if (response instanceof Error) {
      throw response;
    }
    this.files.set(path, Buffer.from(response));
  }

  async readFileHeader(path: string, byteCount: number) {
    return this.files.get(path)?.toString('latin1', 0, byteCount) ?? '';
  }

  async shareFile(path: string, mimeType: string) {
    this.sharedFiles.push({path, mimeType, content: this.files.get(path)?.toString()});
  }

  async deleteFile(path: string) {
    this.files.delete(path);
  }

  async deleteAllFiles() {
    this.files.clear();
  }
}

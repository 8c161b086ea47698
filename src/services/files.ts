import type {GeneratedFile} from '@permea/domain';
import type {FileClient} from '../platform/FileClient';

/** Saves a file that a callable returned and opens the share sheet for it. */
export async function shareGeneratedFile(
  fileClient: FileClient,
  file: GeneratedFile,
  mimeType: string,
): Promise<void> {
  const path = `exports/${file.fileName}`;
  await fileClient.saveFile(path, file.contentBase64);
  await fileClient.shareFile(path, mimeType);
}

import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';

/** The cache directory is excluded from backups, and Android's share provider can read it. */
export const ROOT_DIRECTORY = `${CachesDirectoryPath}/user-files`;

export function getAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

export function getFileUrl(path: string): string {
  return `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

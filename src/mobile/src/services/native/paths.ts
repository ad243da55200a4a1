import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
} from '@dr.pogodin/react-native-fs'
import { v4 as createUuid } from 'uuid'

export const RECORDINGS_DIRECTORY = 'cache/recordings'

export function resolvePath(path: string): string {
  return path.split('/')[0] === 'cache'
    ? `${CachesDirectoryPath}/${path}`
    : `${DocumentDirectoryPath}/${path}`
}

export function getFileUri(path: string): string {
  return `file://${encodeURI(resolvePath(path))}`
}

export function createUniquePath(directory: string, extension: string): string {
  return `${directory}/${createUuid()}.${extension}`
}

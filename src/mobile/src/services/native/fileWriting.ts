import { exists, mkdir, stat, unlink } from '@dr.pogodin/react-native-fs'
import { DiskFullError } from '../errors'
import type { LocalFile } from '../types'
import { resolvePath } from './paths'

// The codes of Android, CameraX, Foundation, POSIX, AVFoundation and PhotoKit.
const DISK_FULL_PATTERN =
  /ENOSPC|insufficient.storage|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28|Code=-11807|PHPhotosErrorDomain\D+3305/i

/** Returns `DiskFullError` if `error` reports a full disk, else `error` itself. */
export function translateWriteError(error: unknown): unknown {
  const { code, message } = error as { code?: string; message?: string }
  return DISK_FULL_PATTERN.test(`${code} ${message}`)
    ? new DiskFullError(message)
    : error
}

export async function removePath(path: string): Promise<void> {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path))
  }
}

export function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path)
  return mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  })
}

export async function describeFile(path: string): Promise<LocalFile> {
  return { path, sizeBytes: (await stat(resolvePath(path))).size }
}

/** Lets `write` create the file at `path`, and removes what a failed write left. */
export async function createFile(
  path: string,
  write: (absolutePath: string) => Promise<void>
): Promise<LocalFile> {
  try {
    await createParentDirectory(path)
    await write(resolvePath(path))
    return await describeFile(path)
  } catch (error) {
    await removePath(path)
    throw translateWriteError(error)
  }
}

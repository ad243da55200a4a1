export type FakeFileSystemModule = ReturnType<typeof createFakeFileSystemModule>

/** Replaces react-native-fs in Jest, with the stricter rules of its iOS half. */
export function createFakeFileSystemModule() {
  const sizesByPath = new Map<string, number>()

  function getSize(path: string): number {
    const sizeBytes = sizesByPath.get(path)
    if (sizeBytes === undefined) {
      throw new Error(`ENOENT: ${path}`)
    }
    return sizeBytes
  }

  return {
    sizesByPath,
    CachesDirectoryPath: '/App Data/Caches',
    DocumentDirectoryPath: '/App Data/Documents',
    copyAssetsVideoIOS: jest.fn(),
    copyFile: jest.fn(),
    downloadFile: jest.fn(),
    read: jest.fn(),
    stopDownload: jest.fn(),
    exists: async (path: string) => sizesByPath.has(path),
    mkdir: async () => {},
    stat: async (path: string) => ({ size: getSize(path) }),
    unlink: async (path: string) => {
      getSize(path)
      sizesByPath.delete(path)
    },
    moveFile: async (sourcePath: string, destinationPath: string) => {
      if (sizesByPath.has(destinationPath)) {
        throw new Error(`EEXIST: ${destinationPath}`)
      }
      sizesByPath.set(destinationPath, getSize(sourcePath))
      sizesByPath.delete(sourcePath)
    },
  }
}

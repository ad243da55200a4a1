import type { DownloadFileOptionsT } from '@dr.pogodin/react-native-fs'
import type { FakeFileSystemModule } from '../../../dev/services/fakeFileSystemModule'
import { DiskFullError, TransferCancelledError } from '../errors'
import { files } from './files'

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../dev/services/fakeFileSystemModule')
    .createFakeFileSystemModule()
)

const fileSystem = jest.requireMock<FakeFileSystemModule>(
  '@dr.pogodin/react-native-fs'
)

const VIDEO_URL = 'https://example.com/ad.mp4'

function mockDownload(
  respond: (options: DownloadFileOptionsT) => Promise<{ statusCode: number }>
) {
  fileSystem.downloadFile.mockImplementation((options) => {
    fileSystem.sizesByPath.set(options.toFile, 500)
    return { jobId: 7, promise: Promise.resolve(options).then(respond) }
  })
}

beforeEach(() => {
  jest.resetAllMocks()
  fileSystem.sizesByPath.clear()
})

test.each([
  ['uploads/a.mp4', 'file:///App%20Data/Documents/uploads/a.mp4'],
  ['cache/a.mp4', 'file:///App%20Data/Caches/cache/a.mp4'],
  ['cached/a.mp4', 'file:///App%20Data/Documents/cached/a.mp4'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(files.getUri(path)).toBe(expectedUri)
})

test('reads only the requested range of a file', async () => {
  fileSystem.read.mockResolvedValue('AAEC')

  const chunk = await files.readChunk('a.mp4', 2048, 3)

  expect(chunk).toEqual({ base64: 'AAEC' })
  expect(fileSystem.read).toHaveBeenCalledWith(
    '/App Data/Documents/a.mp4',
    3,
    2048,
    'base64'
  )
})

test('removing an absent path succeeds', async () => {
  await expect(files.remove('absent.mp4')).resolves.toBeUndefined()
})

test('moving an absent file keeps the destination', async () => {
  fileSystem.sizesByPath.set('/App Data/Documents/a.mp4', 100)

  await expect(files.move('absent.mp4', 'a.mp4')).rejects.toThrow('ENOENT')

  expect(await files.exists('a.mp4')).toBe(true)
})

test('a download replaces an existing file', async () => {
  fileSystem.sizesByPath.set('/App Data/Caches/cache/ad.mp4', 100)
  mockDownload(async () => ({ statusCode: 200 }))

  await files.download(VIDEO_URL, 'cache/ad.mp4')

  expect([...fileSystem.sizesByPath]).toEqual([
    ['/App Data/Caches/cache/ad.mp4', 500],
  ])
})

test('a refused download reports its status', async () => {
  mockDownload(async () => ({ statusCode: 403 }))

  const download = files.download(VIDEO_URL, 'cache/ad.mp4')

  await expect(download).rejects.toMatchObject({ statusCode: 403 })
})

test('a refused download leaves no file', async () => {
  mockDownload(async () => ({ statusCode: 403 }))

  await expect(files.download(VIDEO_URL, 'cache/ad.mp4')).rejects.toThrow()

  expect(fileSystem.sizesByPath.size).toBe(0)
})

test.each([
  { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
  { code: 'NSCocoaErrorDomain:640', message: 'Le volume est plein.' },
])('reports error $code as a full disk', async (error) => {
  mockDownload(() => Promise.reject(error))

  const download = files.download(VIDEO_URL, 'cache/ad.mp4')

  await expect(download).rejects.toThrow(DiskFullError)
})

test('cancelling stops the native download', async () => {
  const controller = new AbortController()
  mockDownload(() => new Promise(() => controller.abort()))

  const download = files.download(VIDEO_URL, 'cache/ad.mp4', {
    signal: controller.signal,
  })

  await expect(download).rejects.toThrow(TransferCancelledError)
  expect(fileSystem.stopDownload).toHaveBeenCalledWith(7)
})

test('a download that iOS suspends as resumable fails instead of hanging', async () => {
  mockDownload(({ resumable }) => new Promise(() => resumable?.({ jobId: 7 })))

  const download = files.download(VIDEO_URL, 'cache/ad.mp4')

  await expect(download).rejects.toThrow('lost its connection')
})

import type { FakeFileSystemModule } from '../../../dev/services/fakeFileSystemModule'
import { DiskFullError } from '../errors'
import { recordVideo } from './recordVideo'

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../dev/services/fakeFileSystemModule')
    .createFakeFileSystemModule()
)

const fileSystem = jest.requireMock<FakeFileSystemModule>(
  '@dr.pogodin/react-native-fs'
)

function createVideoOutput(sizeBytes: number, error?: Error) {
  return {
    createRecorder: jest.fn().mockImplementation(async ({ filePath }) => ({
      startRecording: async (
        onFinished: () => void,
        onError: (error: Error) => void
      ) => {
        fileSystem.sizesByPath.set(filePath, sizeBytes)
        return error ? onError(error) : onFinished()
      },
    })),
  }
}

test('passes the length limit in seconds', async () => {
  const videoOutput = createVideoOutput(900)

  await recordVideo(videoOutput, 180_000, jest.fn())

  expect(videoOutput.createRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ maxDuration: 180 })
  )
})

test('returns a relative path in the cache', async () => {
  const file = await recordVideo(createVideoOutput(900), 180_000, jest.fn())

  expect(file.path).toMatch(/^cache\/recordings\/[\w-]+\.mp4$/)
})

test('keeps the file of an interrupted recording', async () => {
  const videoOutput = createVideoOutput(900, new Error('Recording Stopped'))

  const file = await recordVideo(videoOutput, 180_000, jest.fn())

  expect(file.sizeBytes).toBe(900)
})

test('reports a full disk when nothing was written', async () => {
  const videoOutput = createVideoOutput(
    0,
    new Error('ERROR_INSUFFICIENT_STORAGE')
  )

  const recording = recordVideo(videoOutput, 180_000, jest.fn())

  await expect(recording).rejects.toThrow(DiskFullError)
})

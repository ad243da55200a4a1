import type { FakeFileSystemModule } from '../../../dev/services/fakeFileSystemModule'
import { createAudioRecorder } from './audioRecorder'

jest.mock('react-native-nitro-sound', () => ({
  AudioEncoderAndroidType: { AAC: 3 },
  OutputFormatAndroidType: { MPEG_4: 2 },
  Sound: {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}))
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest
    .requireActual('../../../dev/services/fakeFileSystemModule')
    .createFakeFileSystemModule()
)

const fileSystem = jest.requireMock<FakeFileSystemModule>(
  '@dr.pogodin/react-native-fs'
)
const { Sound } = jest.requireMock('react-native-nitro-sound')

beforeEach(() => {
  jest.resetAllMocks()
  fileSystem.sizesByPath.clear()
  Sound.startRecorder.mockImplementation(async (path: string) => {
    fileSystem.sizesByPath.set(path, 700)
  })
})

test.each([
  [-160, 0],
  [-30, 0.5],
  [0, 1],
])('reports %d dBFS as level %d', async (currentMetering, level) => {
  const onProgress = jest.fn()
  await createAudioRecorder().startRecording(onProgress)
  const [listener] = Sound.addRecordBackListener.mock.lastCall

  listener({ currentPosition: 1200, currentMetering })

  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1200, level })
})

test('stopping returns the recorded file', async () => {
  const recorder = createAudioRecorder()
  await recorder.startRecording(jest.fn())

  const file = await recorder.stopRecording()

  expect(file).toEqual({
    path: expect.stringMatching(/^cache\/recordings\/.+\.m4a$/),
    sizeBytes: 700,
  })
})

test('cancelling removes the recorded file', async () => {
  const recorder = createAudioRecorder()
  await recorder.startRecording(jest.fn())

  await recorder.cancelRecording()

  expect(fileSystem.sizesByPath.size).toBe(0)
})

import type {
  AudioRecorderProgress,
  AudioRecorderService,
} from '@/services/types'
import type { FakeFileService } from './fakeFiles'

export interface FakeAudioRecorder extends AudioRecorderService {
  isRecording: () => boolean
  emitProgress: (progress: AudioRecorderProgress) => void
}

export function createFakeAudioRecorder(
  files: FakeFileService
): FakeAudioRecorder {
  let progressListener: ((progress: AudioRecorderProgress) => void) | null =
    null
  let recordingCount = 0

  return {
    isRecording: () => progressListener !== null,
    emitProgress: (progress) => progressListener?.(progress),
    startRecording: async (onProgress) => {
      progressListener = onProgress
    },
    stopRecording: async () => {
      progressListener = null
      recordingCount += 1
      return files.addFile(`cache/recordings/${recordingCount}.m4a`)
    },
    cancelRecording: async () => {
      progressListener = null
    },
  }
}

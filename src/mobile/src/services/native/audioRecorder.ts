import {
  AudioEncoderAndroidType,
  type AudioSet,
  OutputFormatAndroidType,
  Sound,
} from 'react-native-nitro-sound'
import { normalizeAudioLevel } from '../audioLevel'
import type { AudioRecorderService } from '../types'
import { createParentDirectory, describeFile, removePath } from './fileWriting'
import { createUniquePath, RECORDINGS_DIRECTORY, resolvePath } from './paths'

const PROGRESS_INTERVAL_SECONDS = 0.1
const IS_METERING_ENABLED = true
const AAC_MONO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 48_000,
  AudioEncodingBitRate: 128_000,
  AVFormatIDKeyIOS: 'aac',
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
}

export function createAudioRecorder(): AudioRecorderService {
  let activePath: string | null = null

  async function endRecording(): Promise<string | null> {
    const path = activePath
    activePath = null
    if (path) {
      Sound.removeRecordBackListener()
      await Sound.stopRecorder()
    }
    return path
  }

  return {
    async startRecording(onProgress) {
      const path = createUniquePath(RECORDINGS_DIRECTORY, 'm4a')
      await createParentDirectory(path)
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS)
      Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({
          elapsedMs: currentPosition,
          level: normalizeAudioLevel(currentMetering ?? -Infinity),
        })
      )
      await Sound.startRecorder(
        resolvePath(path),
        AAC_MONO_SETTINGS,
        IS_METERING_ENABLED
      )
      activePath = path
    },

    async stopRecording() {
      const path = await endRecording()
      if (!path) {
        throw new Error('stopRecording was called without a recording')
      }
      return describeFile(path)
    },

    async cancelRecording() {
      const path = await endRecording()
      if (path) {
        await removePath(path)
      }
    },
  }
}

import { normalizeAudioLevel } from '@/services/audioLevel'
import type {
  AudioRecorderProgress,
  AudioRecorderService,
} from '@/services/types'
import type { BrowserFileService } from './browserFiles'
import {
  captureStream,
  closeStream,
  RECORDINGS_DIRECTORY,
  type StopCapture,
} from './captureSource'
import { listMediaItems } from './mediaCollections'

const PROGRESS_INTERVAL_MS = 100
const METER_SAMPLE_COUNT = 4096
const SUPPLIED_FILE_SPEED = 10

interface AudioCapture {
  getProgress: (elapsedMs: number) => AudioRecorderProgress
  stop: StopCapture
}

function measureLevel(samples: Float32Array): number {
  const peak = Math.max(0, ...samples.map(Math.abs))
  return normalizeAudioLevel(20 * Math.log10(peak))
}

/** Runs through `blob` faster than real time and holds at its end. */
async function captureFile(blob: Blob): Promise<AudioCapture> {
  const decoder = new OfflineAudioContext(1, 1, 48_000)
  const buffer = await decoder.decodeAudioData(await blob.arrayBuffer())
  const samples = buffer.getChannelData(0)
  return {
    getProgress: (elapsedMs) => {
      const positionMs = Math.min(
        elapsedMs * SUPPLIED_FILE_SPEED,
        buffer.duration * 1000
      )
      const startIndex = (positionMs / 1000) * buffer.sampleRate
      return {
        elapsedMs: positionMs,
        level: measureLevel(
          samples.subarray(startIndex, startIndex + METER_SAMPLE_COUNT)
        ),
      }
    },
    stop: async () => blob,
  }
}

async function captureMicrophone(): Promise<AudioCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  })
  const context = new AudioContext()
  const analyser = new AnalyserNode(context, { fftSize: METER_SAMPLE_COUNT })
  context.createMediaStreamSource(stream).connect(analyser)
  const samples = new Float32Array(METER_SAMPLE_COUNT)
  const stopCapture = captureStream(stream)
  return {
    getProgress: (elapsedMs) => {
      analyser.getFloatTimeDomainData(samples)
      return { elapsedMs, level: measureLevel(samples) }
    },
    stop: async () => {
      const blob = await stopCapture()
      closeStream(stream)
      await context.close()
      return blob
    },
  }
}

/** Records the panel's file if there is one, else the computer's microphone. */
export function createBrowserAudioRecorder(
  files: BrowserFileService
): AudioRecorderService {
  let activeCapture: AudioCapture | null = null
  let progressTimer: number | undefined

  async function endCapture(): Promise<Blob | undefined> {
    const capture = activeCapture
    activeCapture = null
    window.clearInterval(progressTimer)
    return capture?.stop()
  }

  return {
    startRecording: async (onProgress) => {
      const [suppliedItem] = await listMediaItems('microphoneInput')
      const capture = await (suppliedItem
        ? captureFile(suppliedItem.blob)
        : captureMicrophone())
      const startTimeMs = performance.now()
      activeCapture = capture
      progressTimer = window.setInterval(
        () => onProgress(capture.getProgress(performance.now() - startTimeMs)),
        PROGRESS_INTERVAL_MS
      )
    },
    stopRecording: async () => {
      const blob = await endCapture()
      if (!blob) {
        throw new Error('stopRecording was called without a recording')
      }
      return files.addBlob(RECORDINGS_DIRECTORY, blob)
    },
    cancelRecording: async () => {
      await endCapture()
    },
  }
}

import type { CameraVideoOutput, Recorder } from 'react-native-vision-camera'
import type { LocalFile } from '../types'
import { createFile, describeFile } from './fileWriting'
import { createUniquePath, RECORDINGS_DIRECTORY } from './paths'

async function hasContent(path: string): Promise<boolean> {
  const file = await describeFile(path).catch(() => null)
  return file !== null && file.sizeBytes > 0
}

/** Records one video. `onStart` receives the recorder, which can stop it. */
export function recordVideo(
  videoOutput: Pick<CameraVideoOutput, 'createRecorder'>,
  maxDurationMs: number,
  onStart: (recorder: Recorder) => void
): Promise<LocalFile> {
  const path = createUniquePath(RECORDINGS_DIRECTORY, 'mp4')
  return createFile(path, async (filePath) => {
    const recorder = await videoOutput.createRecorder({
      filePath,
      maxDuration: maxDurationMs / 1000,
    })
    try {
      await new Promise((resolve, reject) => {
        recorder
          .startRecording(resolve, reject)
          .then(() => onStart(recorder), reject)
      })
    } catch (error) {
      // iOS reports a call or backgrounding as an error, but finishes the file.
      if (!(await hasContent(path))) {
        throw error
      }
    }
  })
}

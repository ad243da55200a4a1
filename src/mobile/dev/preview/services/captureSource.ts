export const RECORDINGS_DIRECTORY = 'cache/recordings'

/** Ends a capture and returns what it recorded. */
export type StopCapture = () => Promise<Blob>

export function captureStream(stream: MediaStream): StopCapture {
  const recorder = new MediaRecorder(stream)
  const recording = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data)
  })
  recorder.start()
  return () => {
    recorder.stop()
    return recording
  }
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop())
}

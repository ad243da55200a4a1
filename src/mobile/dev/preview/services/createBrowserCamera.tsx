import {
  type ComponentType,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react'
import { View } from 'react-native'
import type { CameraProps } from '@/services/types'
import type { BrowserFileService } from './browserFiles'
import { FILL_STYLE } from './BrowserVideoPlayer'
import { type CameraSource, openCameraSource } from './cameraSource'
import { RECORDINGS_DIRECTORY } from './captureSource'

export function createBrowserCamera(
  files: BrowserFileService
): ComponentType<CameraProps> {
  return function BrowserCamera({
    ref,
    position,
    isActive,
    isTorchOn,
    style,
    onReady,
    onError,
  }: CameraProps) {
    const videoRef = useRef<HTMLVideoElement>(null)
    const sourceRef = useRef<Promise<CameraSource>>(null)
    const requestStopRef = useRef(() => {})

    useEffect(() => {
      const video = videoRef.current
      if (!isActive || !video) {
        return
      }
      const source = openCameraSource(position)
      sourceRef.current = source
      void source.then(({ attach }) => attach(video))
      return () => {
        requestStopRef.current()
        void source.then(({ close }) => close())
      }
    }, [isActive, position])

    useImperativeHandle(
      ref,
      () => ({
        recordVideo: async ({ maxDurationMs, onStart }) => {
          const source = await sourceRef.current
          if (!source) {
            throw new Error('recordVideo was called while isActive is false')
          }
          const stopCapture = source.startCapture()
          onStart()
          await new Promise<void>((resolve) => {
            requestStopRef.current = resolve
            setTimeout(resolve, maxDurationMs)
          })
          return files.addBlob(RECORDINGS_DIRECTORY, await stopCapture())
        },
        stopRecording: async () => requestStopRef.current(),
        focusAt: async () => {},
      }),
      []
    )

    return (
      <View style={style}>
        <video
          ref={videoRef}
          autoPlay
          loop
          muted
          playsInline
          style={{
            ...FILL_STYLE,
            objectFit: 'cover',
            filter: isTorchOn ? 'brightness(1.3)' : undefined,
          }}
          onLoadedData={() =>
            onReady({
              resolution: '1080p',
              hasTorch: position === 'back',
              canFlip: true,
            })
          }
          onError={({ currentTarget }) =>
            onError(new Error(currentTarget.error?.message))
          }
        />
      </View>
    )
  }
}

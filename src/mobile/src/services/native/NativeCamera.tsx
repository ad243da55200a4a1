import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react'
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  type Recorder,
  useCameraDevice,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera'
import type { CameraProps } from '../types'
import { chooseResolution, describeResolution } from './cameraResolution'
import { recordVideo } from './recordVideo'

const FRAME_RATE = 30
const TARGET_SIZES = {
  '1440p': CommonResolutions.QHD_16_9,
  '1080p': CommonResolutions.FHD_16_9,
}

export function NativeCamera(props: CameraProps) {
  const backDevice = useCameraDevice('back')
  const frontDevice = useCameraDevice('front')
  const device =
    props.position === 'back' ? (backDevice ?? frontDevice) : frontDevice

  // `useCameraDevice` returns undefined both while loading and without a camera.
  const reportError = useEffectEvent(props.onError)
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then(({ cameraDevices }) => {
        if (cameraDevices.length === 0) {
          throw new Error('The device has no camera')
        }
      })
      .catch((error: Error) => reportError(error))
  }, [])

  if (!device) {
    return null
  }
  return (
    <DeviceCamera
      {...props}
      device={device}
      canFlip={Boolean(backDevice && frontDevice)}
    />
  )
}

function DeviceCamera({
  ref,
  device,
  canFlip,
  isActive,
  isTorchOn,
  style,
  onReady,
  onInterruption,
  onError,
}: CameraProps & { device: CameraDevice; canFlip: boolean }) {
  const cameraRef = useRef<CameraRef>(null)
  const recorderRef = useRef<Recorder>(null)
  const [isRunning, setIsRunning] = useState(false)
  const targetResolution = useMemo(
    () =>
      TARGET_SIZES[chooseResolution(device.getSupportedResolutions('video'))],
    [device]
  )
  const videoOutput = useVideoOutput({
    targetResolution,
    enableAudio: true,
    fileType: 'mp4',
  })

  useImperativeHandle(
    ref,
    () => ({
      recordVideo: ({ maxDurationMs, onStart }) =>
        recordVideo(videoOutput, maxDurationMs, (recorder) => {
          recorderRef.current = recorder
          onStart()
        }),
      async stopRecording() {
        // It rejects if an interruption has just ended the recording.
        await recorderRef.current?.stopRecording().catch(() => {})
      },
      async focusAt(point) {
        // It rejects on a fixed-focus lens, and when a later tap supersedes it.
        await cameraRef.current?.focusTo(point).catch(() => {})
      },
    }),
    [videoOutput]
  )

  useEffect(() => {
    if (isRunning && device.hasTorch) {
      // The `torchMode` prop would report an overheated torch as a camera error.
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {})
    }
  }, [device, isRunning, isTorchOn])

  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[videoOutput]}
      constraints={[{ fps: FRAME_RATE }, { resolutionBias: videoOutput }]}
      // Text on the product must stay readable in a front-camera video.
      mirrorMode="off"
      resizeMode="cover"
      style={style}
      onConfigured={() =>
        onReady({
          resolution: describeResolution(videoOutput.currentResolution),
          hasTorch: device.hasTorch,
          canFlip,
        })
      }
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={() => onInterruption()}
      onError={onError}
    />
  )
}

import {
  type ComponentType,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from 'react'
import { Pressable, Text, View } from 'react-native'
import type {
  AppleButtonProps,
  CameraHandle,
  CameraProps,
  VideoPlayerProps,
} from '@/services/types'
import type { FakeFileService } from './fakeFiles'

/**
 * Renders a view that carries the player's props, so that a test can read them
 * and call `fireEvent(player, 'ready' | 'progress' | 'end' | 'error', value)`.
 */
export function createFakeVideoPlayer(
  onSeek: (uri: string, positionMs: number) => void
): ComponentType<VideoPlayerProps> {
  return function FakeVideoPlayer({ ref, ...props }: VideoPlayerProps) {
    useImperativeHandle(ref, () => ({
      seek: (positionMs) => onSeek(props.uri, positionMs),
    }))
    return <View testID="video-player" {...props} />
  }
}

export function createFakeCamera(
  files: FakeFileService
): ComponentType<CameraProps> {
  let recordingCount = 0
  let finishRecording = () => {}
  const handle: CameraHandle = {
    recordVideo: ({ onStart }) =>
      new Promise((resolve) => {
        recordingCount += 1
        finishRecording = () =>
          resolve(files.addFile(`cache/recordings/${recordingCount}.mp4`))
        onStart()
      }),
    stopRecording: async () => finishRecording(),
    focusAt: async () => {},
  }

  return function FakeCamera({ ref, ...props }: CameraProps) {
    useImperativeHandle(ref, () => handle)
    const reportReady = useEffectEvent((hasTorch: boolean) =>
      props.onReady({ resolution: '1440p', hasTorch, canFlip: true })
    )
    useEffect(() => reportReady(props.position === 'back'), [props.position])
    return <View testID="camera" {...props} />
  }
}

export function FakeAppleButton({ onPress }: AppleButtonProps) {
  return (
    <Pressable role="button" onPress={onPress}>
      <Text>Continue with Apple</Text>
    </Pressable>
  )
}

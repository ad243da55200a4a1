import { useIsFocused } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { radius } from '@/components/theme'
import { useUploads } from '@/features/uploads/uploadStore'
import { useServices } from '@/services/ServicesContext'

// Each player holds a hardware decoder, and the clip's preview needs one too.
const MAX_PLAYER_COUNT = 4

/** Covers its parent with the first frame of a recent unsent recording. */
export function RecordingFrame({ clipId }: { clipId: string }) {
  const { files, VideoPlayer } = useServices()
  // A player under the Record screen would take the iOS audio session.
  const isFocused = useIsFocused()
  const file = useUploads()
    .filter(({ asset }) => asset === null)
    .slice(-MAX_PLAYER_COUNT)
    .find((upload) => upload.clipId === clipId)?.file
  if (!file || !isFocused) {
    return null
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <VideoPlayer
        uri={files.getUri(file.path)}
        isPaused
        isMuted
        testID="recording-frame"
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.thumbnail, overflow: 'hidden' },
})

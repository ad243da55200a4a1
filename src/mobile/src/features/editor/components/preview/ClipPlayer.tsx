import { type ComponentProps, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { useCachedMedia } from '@/api/mediaCache'
import { useStableUrl } from '@/api/signedUrls'
import { SyncedPlayer } from './SyncedPlayer'

/** Android's video surface ignores opacity, so a hidden player is moved away. */
export const OFFSCREEN_X = 10_000

type ClipPlayerProps = Omit<ComponentProps<typeof SyncedPlayer>, 'uri'> & {
  clip: Clip
}

/** Plays the cached preview of `clip`, or streams the original until one exists. */
export function ClipPlayer({ clip, ...playerProps }: ClipPlayerProps) {
  const preview = useCachedMedia(clip.preview_url)
  const original = useStableUrl(clip.original_url)
  const [positionedUri, setPositionedUri] = useState<string | null>(null)
  const uri = clip.preview_url ? preview.uri : original.url
  if (!uri) {
    return null
  }
  // A collapsed view would reparent the player, which blanks it on Android.
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, positionedUri !== uri && styles.hidden]}
    >
      <SyncedPlayer
        {...playerProps}
        key={uri}
        uri={uri}
        testID="segment-player"
        style={styles.player}
        onPositioned={() => setPositionedUri(uri)}
        onError={original.reportFailure}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  player: { width: '100%', height: '100%' },
  hidden: { transform: [{ translateX: OFFSCREEN_X }] },
})

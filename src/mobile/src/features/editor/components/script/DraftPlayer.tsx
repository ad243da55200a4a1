import { useEffect, useEffectEvent } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { spacing } from '@/components/theme'
import type { AdDraft } from '../../hooks/useAdDraft'
import { usePlayback } from '../../hooks/usePlayback'
import { Preview } from '../preview/Preview'
import { TransportBar } from '../TransportBar'

const WINDOW_HEIGHT_RATIO = 0.62
// Lets the sheet open and the first files load.
const AUTOPLAY_DELAY_MS = 500

/** Plays the ad from its start with the edits that have not been rendered yet. */
export function DraftPlayer({ draft }: { draft: AdDraft }) {
  const window = useWindowDimensions()
  const { frameCount } = draft.schedule
  const playback = usePlayback({ startFrame: 0, endFrame: frameCount })

  const startPlayback = useEffectEvent(playback.play)
  useEffect(() => {
    const timer = setTimeout(() => startPlayback(), AUTOPLAY_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <View style={styles.player}>
      <Preview
        draft={draft}
        playback={playback}
        height={window.height * WINDOW_HEIGHT_RATIO}
      />
      <TransportBar playback={playback} frameCount={frameCount} />
    </View>
  )
}

const styles = StyleSheet.create({
  player: { gap: spacing.xs },
})

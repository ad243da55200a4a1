import { useEffect, useEffectEvent } from 'react'
import { useWindowDimensions } from 'react-native'
import type { AdDraft } from '../../hooks/useAdDraft'
import { usePlayback } from '../../hooks/usePlayback'
import { Preview } from '../preview/Preview'
import { PreviewControls } from '../preview/PreviewControls'

const WINDOW_HEIGHT_RATIO = 0.66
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
    <Preview
      draft={draft}
      playback={playback}
      height={window.height * WINDOW_HEIGHT_RATIO}
    >
      <PreviewControls playback={playback} frameCount={frameCount} />
    </Preview>
  )
}

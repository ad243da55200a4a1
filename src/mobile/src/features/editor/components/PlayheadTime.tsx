import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { AppText } from '@/components/AppText'
import { MAX_CONTROL_FONT_SCALE, spacing } from '@/components/theme'
import { formatClockTime } from '@/utils/formatTime'
import type { Playback } from '../hooks/usePlayback'
import { usePlayheadMs } from '../hooks/usePlayheadMs'
import { convertFramesToMs, FRAME_RATE } from '../timeline/frames'

/** Formats 7_260 as "0:07.2". */
function formatPreciseTime(timeMs: number): string {
  return `${formatClockTime(timeMs)}.${Math.floor((timeMs % 1000) / 100)}`
}

type PlayheadTimeProps = {
  playback: Playback
  frameCount: number
  /** Puts the duration below the position. */
  isStacked: boolean
}

/** Screen readers scrub the timeline through this label. */
export function PlayheadTime({
  playback,
  frameCount,
  isStacked,
}: PlayheadTimeProps) {
  const { t } = useTranslation('editor')
  const { playhead, seek } = playback
  const durationMs = convertFramesToMs(frameCount)
  const timeMs = usePlayheadMs(playback)

  return (
    <View
      accessible
      role="slider"
      aria-label={t('timeline.playhead')}
      aria-valuemin={0}
      aria-valuemax={durationMs}
      aria-valuenow={timeMs}
      aria-valuetext={formatPreciseTime(timeMs)}
      {...buildAccessibilityActions([
        {
          name: 'increment',
          onAction: () => seek(playhead.get() + FRAME_RATE / 2),
        },
        {
          name: 'decrement',
          onAction: () => seek(playhead.get() - FRAME_RATE / 2),
        },
      ])}
      style={styles.time}
    >
      <AppText
        variant="secondary"
        color="textSecondary"
        isTabular
        numberOfLines={isStacked ? 2 : 1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        <AppText variant="secondaryStrong" isTabular>
          {formatPreciseTime(timeMs)}
        </AppText>
        {isStacked ? '\n' : ' / '}
        {formatPreciseTime(durationMs)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  time: { paddingLeft: spacing.md },
})

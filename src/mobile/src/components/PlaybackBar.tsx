import { clamp } from 'es-toolkit'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type GestureResponderEvent, StyleSheet, View } from 'react-native'
import { formatClockTime } from '@/utils/formatTime'
import { buildAccessibilityActions } from './accessibilityActions'
import { AppText } from './AppText'
import { MIN_TOUCH_SIZE, radius, spacing } from './theme'
import { useColors } from './useColors'

const ACCESSIBILITY_STEP_MS = 3000
/** A narrower bar omits the remaining time, which would leave no room to seek. */
const MIN_WIDTH_WITH_TIME = 130

type PlaybackBarProps = {
  positionMs: number
  durationMs: number
  isPaused: boolean
  onSeek: (positionMs: number) => void
}

/** The play state, seek bar and remaining time, drawn over a video. */
export function PlaybackBar({
  positionMs,
  durationMs,
  isPaused,
  onSeek,
}: PlaybackBarProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const [barWidth, setBarWidth] = useState(MIN_WIDTH_WITH_TIME)
  const [trackWidth, setTrackWidth] = useState(1)
  const Icon = isPaused ? Play : Pause

  function seekWithinVideo(targetMs: number): void {
    onSeek(clamp(targetMs, 0, durationMs))
  }

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekWithinVideo((nativeEvent.locationX / trackWidth) * durationMs)
  }

  return (
    <View
      style={styles.bar}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <View
        style={[
          styles.backdrop,
          styles.passive,
          { backgroundColor: colors.scrim },
        ]}
      />
      <View style={styles.passive}>
        <Icon size={14} color={colors.onScrim} fill={colors.onScrim} />
      </View>
      <View
        accessible
        role="slider"
        aria-label={t('playbackPosition')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs)}
        aria-valuenow={Math.round(positionMs)}
        aria-valuetext={formatClockTime(positionMs)}
        {...buildAccessibilityActions([
          {
            name: 'increment',
            onAction: () => seekWithinVideo(positionMs + ACCESSIBILITY_STEP_MS),
          },
          {
            name: 'decrement',
            onAction: () => seekWithinVideo(positionMs - ACCESSIBILITY_STEP_MS),
          },
        ])}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={seekToTouch}
        onResponderMove={seekToTouch}
        style={styles.target}
      >
        <View style={[styles.track, styles.passive]}>
          <View
            style={{
              width: `${(100 * positionMs) / durationMs}%`,
              backgroundColor: colors.onScrim,
            }}
          />
        </View>
      </View>
      {barWidth >= MIN_WIDTH_WITH_TIME && (
        <AppText variant="label" color="onScrim" isTabular>
          {formatClockTime(Math.max(0, durationMs - positionMs))}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radius.pill,
  },
  passive: { pointerEvents: 'none' },
  target: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.35)',
  },
})

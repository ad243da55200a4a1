import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { useColors } from '@/components/useColors'
import type { TrimBounds, TrimEdge, TrimRange } from '../utils/trimRange'
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle'

const EDGES: TrimEdge[] = ['inMs', 'outMs']

type TrimOverlayProps = {
  clipName: string
  trim: TrimRange & TrimBounds
  width: number
  playheadMs?: SharedValue<number>
  onDrag: (range: TrimRange, edge: TrimEdge) => void
  onChange: (range: TrimRange) => void
}

/** Draws two handles over a filmstrip, and fades the frames outside them. */
export function TrimOverlay({
  clipName,
  trim,
  width,
  playheadMs,
  onDrag,
  onChange,
}: TrimOverlayProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const { inMs, outMs, durationMs } = trim
  const displayedRange = useSharedValue({ inMs, outMs })
  const pixelsPerMs = (width - 2 * HANDLE_WIDTH) / durationMs

  useEffect(
    () => displayedRange.set({ inMs, outMs }),
    [inMs, outMs, displayedRange]
  )

  const startFadeStyle = useAnimatedStyle(() => ({
    left: 0,
    width: displayedRange.get().inMs * pixelsPerMs + HANDLE_WIDTH,
  }))
  const endFadeStyle = useAnimatedStyle(() => ({
    left: displayedRange.get().outMs * pixelsPerMs + HANDLE_WIDTH,
    right: 0,
  }))
  const borderStyle = useAnimatedStyle(() => ({
    left: displayedRange.get().inMs * pixelsPerMs + HANDLE_WIDTH / 2,
    right:
      (durationMs - displayedRange.get().outMs) * pixelsPerMs +
      HANDLE_WIDTH / 2,
  }))
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (playheadMs?.get() ?? 0) * pixelsPerMs }],
  }))
  const fadeStyle = [
    styles.layer,
    styles.fade,
    { backgroundColor: colors.surface },
  ]

  return (
    <>
      <Animated.View style={[fadeStyle, startFadeStyle]} />
      <Animated.View style={[fadeStyle, endFadeStyle]} />
      <Animated.View
        style={[
          styles.layer,
          styles.border,
          { borderColor: colors.accent },
          borderStyle,
        ]}
      />
      {playheadMs && (
        <Animated.View
          style={[
            styles.layer,
            styles.playhead,
            { backgroundColor: colors.onScrim, borderColor: colors.scrim },
            playheadStyle,
          ]}
        />
      )}
      {EDGES.map((edge) => (
        <TrimHandle
          key={edge}
          edge={edge}
          label={t(`footage.trim.${edge}`, { name: clipName })}
          trim={trim}
          displayedRange={displayedRange}
          pixelsPerMs={pixelsPerMs}
          onDrag={onDrag}
          onChange={onChange}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  playhead: {
    left: HANDLE_WIDTH - 2,
    width: 4,
    borderWidth: 1,
    borderRadius: 2,
  },
  fade: { opacity: 0.68 },
  border: { borderTopWidth: 3, borderBottomWidth: 3 },
})

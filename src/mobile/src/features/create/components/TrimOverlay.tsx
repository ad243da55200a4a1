import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'
import { radius } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type {
  TrimBounds,
  TrimChange,
  TrimEdge,
  TrimRange,
} from '../utils/trimRange'
import { HANDLE_WIDTH, TrimHandle } from './TrimHandle'

const EDGES: TrimEdge[] = ['inMs', 'outMs']

type TrimOverlayProps = {
  clipName: string
  trim: TrimRange & TrimBounds
  visibleRange: TrimRange
  width: number
  playheadMs?: SharedValue<number>
  onDrag: (change: TrimChange) => void
  onChange: (change: TrimChange) => void
}

/** Draws two handles over a filmstrip, and fades the frames outside them. */
export function TrimOverlay({
  clipName,
  trim,
  visibleRange,
  width,
  playheadMs,
  onDrag,
  onChange,
}: TrimOverlayProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const { inMs, outMs } = trim
  const displayedRange = useSharedValue({ inMs, outMs })
  const pixelsPerMs =
    (width - 2 * HANDLE_WIDTH) / (visibleRange.outMs - visibleRange.inMs)
  const originX = HANDLE_WIDTH - visibleRange.inMs * pixelsPerMs
  const visibleEdges = EDGES.filter(
    (edge) =>
      trim[edge] >= visibleRange.inMs && trim[edge] <= visibleRange.outMs
  )

  function computeX(timeMs: number): number {
    'worklet'
    return clamp(originX + timeMs * pixelsPerMs, 0, width)
  }

  useEffect(
    () => displayedRange.set({ inMs, outMs }),
    [inMs, outMs, displayedRange]
  )

  const startFadeStyle = useAnimatedStyle(() => ({
    left: 0,
    width: computeX(displayedRange.get().inMs),
  }))
  const endFadeStyle = useAnimatedStyle(() => ({
    left: computeX(displayedRange.get().outMs),
    right: 0,
  }))
  const borderStyle = useAnimatedStyle(() => ({
    left: computeX(displayedRange.get().inMs) - HANDLE_WIDTH / 2,
    right: width - computeX(displayedRange.get().outMs) - HANDLE_WIDTH / 2,
  }))
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: originX + (playheadMs?.get() ?? 0) * pixelsPerMs },
    ],
  }))
  const fadeStyle = [
    styles.layer,
    styles.fade,
    { backgroundColor: colors.surface },
  ]

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.layers]}>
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
      </View>
      {visibleEdges.map((edge) => (
        <TrimHandle
          key={edge}
          edge={edge}
          label={t(`footage.trim.${edge}`, { name: clipName })}
          trim={trim}
          displayedRange={displayedRange}
          visibleRange={visibleRange}
          pixelsPerMs={pixelsPerMs}
          onDrag={onDrag}
          onChange={onChange}
        />
      ))}
    </>
  )
}

const styles = StyleSheet.create({
  layers: {
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute', top: 0, bottom: 0 },
  playhead: {
    left: -2,
    width: 4,
    borderWidth: 1,
    borderRadius: 2,
  },
  fade: { opacity: 0.68 },
  border: { borderTopWidth: 3, borderBottomWidth: 3 },
})

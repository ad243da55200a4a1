import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useHapticTrigger } from '../../hooks/useHapticTrigger'
import type { Playback } from '../../hooks/usePlayback'
import { useWorkletState } from '../../hooks/useWorkletState'
import { convertFramesToMs } from '../../timeline/frames'
import { computeLengthBounds } from '../../timeline/issues'
import { RULER_HEIGHT } from './metrics'
import type { TrackGeometry } from './TrackBlock'

type TrimReadoutProps = Pick<TrackGeometry, 'layout'> &
  Pick<Playback, 'trim'> & { draft: AdDraft }

/** Covers the ruler during a trim, with the ad's length and any rule that the trim meets. */
export function TrimReadout({ draft, layout, trim }: TrimReadoutProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const triggerHaptic = useHapticTrigger()
  const { minMs, maxMs } = computeLengthBounds(draft.context)
  const isVoiceoverMuted = draft.timeline.is_voiceover_muted

  const durationMs = useWorkletState(() => {
    'worklet'
    return convertFramesToMs(layout.get().frameCount)
  })
  const status = useWorkletState(() => {
    'worklet'
    const activeTrim = trim.get()
    if (!activeTrim) {
      return 'idle'
    }
    if (activeTrim.limit) {
      return activeTrim.limit
    }
    const { frameCount, speechEndFrame } = layout.get()
    if (convertFramesToMs(frameCount) < minMs) {
      return 'tooShort'
    }
    if (convertFramesToMs(frameCount) > maxMs) {
      return 'tooLong'
    }
    return !isVoiceoverMuted && speechEndFrame > frameCount
      ? 'speechCutOff'
      : 'valid'
  })

  const isAdRuleBroken = ['tooShort', 'tooLong', 'speechCutOff'].includes(
    status
  )
  useEffect(() => {
    if (isAdRuleBroken) {
      triggerHaptic('warning')
    }
  }, [isAdRuleBroken, triggerHaptic])

  if (status === 'idle') {
    return null
  }
  const isValid = status === 'valid'
  return (
    <View
      style={[
        styles.readout,
        {
          backgroundColor: isValid
            ? colors.surfaceVariant
            : colors.warningSurface,
        },
      ]}
    >
      <AppText
        variant="secondaryStrong"
        color={isValid ? 'text' : 'warning'}
        align="center"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`trim.${status}`, {
          duration: formatSeconds(durationMs),
          min: formatSeconds(minMs),
          max: formatSeconds(maxMs),
          segmentMin: formatSeconds(
            draft.context.limits.segment_min_duration_ms
          ),
        })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  readout: {
    height: RULER_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
})

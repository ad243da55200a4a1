import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { SegmentedControl } from '@/components/SegmentedControl'
import { formatSeconds } from '@/utils/formatTime'
import { setSegmentSpeed } from '../../edits/segmentEdits'
import { convertFramesToMs, countSegmentFrames } from '../../timeline/frames'
import { Slider } from './Slider'
import type { SegmentToolProps } from './types'

const SPEED_PRESETS = [0.5, 0.75, 1, 1.5, 2]

export function SpeedTool({ draft, segment, onReplay }: SegmentToolProps) {
  const { t } = useTranslation('editor')
  const { limits } = draft.context
  const formatSpeed = (speed: number) => t('multiplier', { value: speed })
  // A high speed can widen the range, so each step of a drag starts from the first range.
  const gestureStart = useRef({ mergeKey: '', segment })

  function changeSpeed(speed: number, mergeKey?: string): void {
    if (mergeKey && mergeKey !== gestureStart.current.mergeKey) {
      gestureStart.current = { mergeKey, segment }
    }
    const baseSegment = mergeKey ? gestureStart.current.segment : segment
    draft.applyEdit(
      (timeline) =>
        setSegmentSpeed(timeline, draft.context, baseSegment, speed),
      mergeKey
    )
  }

  return (
    <>
      <SegmentedControl
        label={t('speed.presets')}
        options={SPEED_PRESETS.map((speed) => ({
          value: speed,
          label: formatSpeed(speed),
        }))}
        value={segment.speed}
        onChange={(speed) => {
          changeSpeed(speed)
          onReplay()
        }}
      />
      <Slider
        label={t('speed.custom')}
        value={segment.speed}
        min={limits.min_speed}
        max={limits.max_speed}
        formatValue={formatSpeed}
        onChange={changeSpeed}
        onRelease={onReplay}
      />
      <AppText variant="secondary" color="textSecondary" isTabular>
        {t('speed.result', {
          duration: formatSeconds(
            convertFramesToMs(countSegmentFrames(segment))
          ),
          total: formatSeconds(convertFramesToMs(draft.schedule.frameCount)),
        })}
      </AppText>
    </>
  )
}

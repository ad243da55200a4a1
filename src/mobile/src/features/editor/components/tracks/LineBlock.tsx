import AudioLines from 'lucide-react-native/icons/audio-lines'
import MicOff from 'lucide-react-native/icons/mic-off'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { buildAccessibilityActions } from '@/components/accessibilityActions'
import { useColors } from '@/components/useColors'
import { Waveform } from '@/components/Waveform'
import type { TimelineCommands } from '../../hooks/useTimelineCommands'
import type { ScheduledLine } from '../../timeline/schedule'
import { BlockLabel } from './BlockLabel'
import { trackColors, VOICE_TRACK } from './metrics'
import { TrackBlock, type TrackGeometry } from './TrackBlock'

const WAVEFORM_HEIGHT = 24

type LineBlockProps = {
  index: number
  line: ScheduledLine['line']
  geometry: TrackGeometry
  isDrawn: boolean
  isPending: boolean
  isCutOff: boolean
  isMuted: boolean
  commands: TimelineCommands
}

export const LineBlock = memo(function LineBlock({
  index,
  line,
  geometry,
  isDrawn,
  isPending,
  isCutOff,
  isMuted,
  commands,
}: LineBlockProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  return (
    <TrackBlock
      accessible
      role="button"
      aria-label={t('timeline.line', { text: line.text })}
      {...buildAccessibilityActions([
        { name: 'activate', onAction: () => commands.selectLine(index) },
      ])}
      blockId={line.id}
      track={VOICE_TRACK}
      geometry={geometry}
      style={[
        {
          backgroundColor: isCutOff ? colors.warningSurface : trackColors.voice,
        },
        isMuted && styles.muted,
      ]}
      media={
        isDrawn &&
        line.take && (
          <Waveform
            levels={line.take.waveform}
            width={line.frameCount * geometry.drawnFrameWidth}
            height={WAVEFORM_HEIGHT}
            color={isCutOff ? colors.warning : trackColors.waveform}
          />
        )
      }
    >
      {!line.take && (
        <BlockLabel
          icon={isPending ? AudioLines : MicOff}
          text={t(isPending ? 'line.pending' : 'line.unvoiced')}
        />
      )}
    </TrackBlock>
  )
})

const styles = StyleSheet.create({
  muted: { opacity: 0.35 },
})

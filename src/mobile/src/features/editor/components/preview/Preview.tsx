import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { darkColors, radius } from '@/components/theme'
import type { AdDraft } from '../../hooks/useAdDraft'
import type { Playback } from '../../hooks/usePlayback'
import { useSegmentIndex } from '../../hooks/useSegmentIndex'
import { OUTPUT_ASPECT_RATIO, OUTPUT_HEIGHT } from '../../timeline/frames'
import { buildOverlayBlocks } from '../../timeline/textLayout'
import { DownloadStatus } from './DownloadStatus'
import { PictureLayer } from './PictureLayer'
import { SubtitleLayer } from './SubtitleLayer'
import { TextStack } from './TextStack'
import { VoiceLayer } from './VoiceLayer'

type PreviewProps = PropsWithChildren<{
  draft: AdDraft
  playback: Playback
  height: number
}>

/** Composes the ad on the device as the server will render it. `children` are drawn on top. */
export function Preview({ draft, playback, height, children }: PreviewProps) {
  const { t } = useTranslation('editor')
  const config = useConfig()
  const { schedule, timeline } = draft
  const segmentIndex = useSegmentIndex(playback, schedule)
  const segment = timeline.segments[segmentIndex]
  const scale = height / OUTPUT_HEIGHT

  return (
    <View
      style={[
        styles.container,
        { width: height * OUTPUT_ASPECT_RATIO, height },
      ]}
    >
      <View
        accessible
        role="img"
        aria-label={t('preview.title')}
        style={styles.frame}
      >
        <PictureLayer
          draft={draft}
          playback={playback}
          segmentIndex={segmentIndex}
          height={height}
        />
        <TextStack
          blocks={buildOverlayBlocks(timeline.segments, segment, config)}
          box={config.text_boxes[segment.overlay_position]}
          scale={scale}
        />
        {timeline.subtitle_style && (
          <SubtitleLayer
            schedule={schedule}
            segment={segment}
            styleName={timeline.subtitle_style}
            playback={playback}
            scale={scale}
          />
        )}
      </View>
      {!timeline.is_voiceover_muted && (
        <VoiceLayer schedule={schedule} playback={playback} />
      )}
      {children}
      <View style={styles.status}>
        <DownloadStatus clip={draft.context.clips[segment.clip_id]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: darkColors.surface,
    pointerEvents: 'none',
  },
  // Below the text boxes, and above the seek bar.
  status: { position: 'absolute', bottom: '14%', alignSelf: 'center' },
})

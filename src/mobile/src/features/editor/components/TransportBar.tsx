import Maximize2 from 'lucide-react-native/icons/maximize-2'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import type { AdDraft } from '../hooks/useAdDraft'
import type { Playback } from '../hooks/usePlayback'
import { HistoryButtons } from './HistoryButtons'
import { PlayheadTime } from './PlayheadTime'

type TransportBarProps = {
  draft: AdDraft
  playback: Playback
  onFullScreen: () => void
}

/** In a short window, the controls are beside the preview, which gains their height. */
export function TransportBar({
  draft,
  playback,
  onFullScreen,
}: TransportBarProps) {
  const { t } = useTranslation(['common', 'editor'])
  const isShortWindow = useIsShortWindow()
  const { isPlaying } = playback
  const time = (
    <PlayheadTime
      playback={playback}
      frameCount={draft.schedule.frameCount}
      isStacked={isShortWindow}
    />
  )
  const playButton = (
    <IconButton
      isFilled
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'pause' : 'play')}
      onPress={isPlaying ? playback.pause : playback.play}
    />
  )
  const fullScreenButton = (
    <IconButton
      icon={Maximize2}
      label={t('editor:preview.fullScreen')}
      onPress={onFullScreen}
    />
  )

  if (isShortWindow) {
    return (
      <View style={[styles.bar, styles.compactBar]}>
        <View>
          {time}
          {playButton}
        </View>
        <View style={styles.trailingColumn}>
          {fullScreenButton}
          <View style={styles.group}>
            <HistoryButtons ad={draft.ad} />
          </View>
        </View>
      </View>
    )
  }
  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.leading]}>{time}</View>
      {playButton}
      <View style={[styles.group, styles.trailing]}>
        <HistoryButtons ad={draft.ad} />
        {fullScreenButton}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  compactBar: {
    height: 2 * MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: -2 * MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  trailingColumn: { alignItems: 'flex-end' },
  leading: { flex: 1 },
  trailing: { flex: 1, justifyContent: 'flex-end' },
})

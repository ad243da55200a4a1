import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import type { Playback } from '../hooks/usePlayback'
import { PlayheadTime } from './PlayheadTime'

type TransportBarProps = PropsWithChildren<{
  playback: Playback
  frameCount: number
  /** Moves the controls up beside the preview, which gains their height. */
  isCompact?: boolean
}>

/** `children` are placed at the end of the row. */
export function TransportBar({
  playback,
  frameCount,
  isCompact = false,
  children,
}: TransportBarProps) {
  const { t } = useTranslation()
  const { isPlaying } = playback
  const time = (
    <PlayheadTime
      playback={playback}
      frameCount={frameCount}
      isStacked={isCompact}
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

  if (isCompact) {
    return (
      <View pointerEvents="box-none" style={[styles.bar, styles.compactBar]}>
        <View style={styles.group}>
          {playButton}
          {time}
        </View>
        <View style={styles.group}>{children}</View>
      </View>
    )
  }
  return (
    <View style={styles.bar}>
      <View style={[styles.group, styles.leading]}>{time}</View>
      {playButton}
      <View style={[styles.group, styles.trailing]}>{children}</View>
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
    justifyContent: 'space-between',
    marginTop: -MIN_TOUCH_SIZE,
    marginBottom: spacing.xs,
  },
  group: { flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1 },
  trailing: { flex: 1, justifyContent: 'flex-end' },
})

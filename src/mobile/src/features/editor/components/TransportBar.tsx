import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import type { Playback } from '../hooks/usePlayback'
import { PlayheadTime } from './PlayheadTime'

type TransportBarProps = PropsWithChildren<{
  playback: Playback
  frameCount: number
}>

/** `children` are placed at the end of the row. */
export function TransportBar({
  playback,
  frameCount,
  children,
}: TransportBarProps) {
  const { t } = useTranslation()
  const { isPlaying } = playback
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        <PlayheadTime playback={playback} frameCount={frameCount} />
      </View>
      <IconButton
        isFilled
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
})

import { StyleSheet, View } from 'react-native'
import { ProgressBar as PaperProgressBar } from 'react-native-paper'
import { radius } from './theme'
import { usePaperMotionTheme } from './usePaperMotionTheme'

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number
  /** Read by screen readers. */
  label: string
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const motionTheme = usePaperMotionTheme()
  return (
    <View style={styles.track}>
      <PaperProgressBar
        progress={progress}
        aria-label={label}
        theme={motionTheme}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radius.pill, overflow: 'hidden' },
})

import { StyleSheet } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { OUTPUT_ASPECT_RATIO } from '../timeline/frames'
import { TIMELINE_HEIGHT } from './tracks/metrics'

export function EditorSkeleton() {
  const isShortWindow = useIsShortWindow()
  return (
    <>
      <Skeleton
        style={[styles.preview, isShortWindow && styles.compactPreview]}
      />
      <Skeleton style={styles.timeline} />
      <Skeleton style={styles.row} />
      <Skeleton style={styles.row} />
    </>
  )
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    alignSelf: 'center',
    aspectRatio: OUTPUT_ASPECT_RATIO,
    marginBottom: spacing.xl,
    borderRadius: radius.input,
  },
  // The transport controls are beside it, not below it.
  compactPreview: { marginBottom: -spacing.sm },
  timeline: { height: TIMELINE_HEIGHT, borderRadius: radius.input },
  row: { height: 44, borderRadius: radius.input },
})

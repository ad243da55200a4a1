import { StyleSheet } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { OUTPUT_ASPECT_RATIO } from '../timeline/frames'
import { TIMELINE_HEIGHT } from './tracks/metrics'

export function EditorSkeleton() {
  return (
    <>
      <Skeleton style={styles.preview} />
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
  timeline: { height: TIMELINE_HEIGHT, borderRadius: radius.input },
  row: { height: 44, borderRadius: radius.input },
})

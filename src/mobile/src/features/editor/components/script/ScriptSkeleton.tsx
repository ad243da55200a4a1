import { StyleSheet } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { radius } from '@/components/theme'

export function ScriptSkeleton() {
  return (
    <>
      <Skeleton style={styles.summary} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.card} />
    </>
  )
}

const styles = StyleSheet.create({
  summary: { width: '50%', height: 44 },
  card: { height: 94, borderRadius: radius.card },
})

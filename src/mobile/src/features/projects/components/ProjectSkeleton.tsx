import { StyleSheet, View } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/components/theme'

export function ProjectSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton style={styles.notice} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} style={styles.card} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  notice: { width: '55%', height: 18, marginBottom: spacing.xs },
  card: { height: 128 },
})

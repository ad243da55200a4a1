import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'

export function ProjectSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton style={styles.notice} />
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <Skeleton style={styles.thumbnail} />
          <View style={styles.text}>
            <Skeleton style={styles.angle} />
            <Skeleton style={styles.hook} />
          </View>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  notice: { width: '55%', height: 18, marginBottom: spacing.xs },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  thumbnail: { width: 62, height: 110, borderRadius: radius.thumbnail },
  text: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  angle: { width: '45%', height: 12 },
  hook: { width: '75%', height: 16 },
})

import { range } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Skeleton } from '@/components/Skeleton'
import { MIN_TOUCH_SIZE, radius, spacing } from '@/components/theme'

const ROW_COUNT = 4

export function VoiceListSkeleton() {
  return (
    <Card style={styles.card}>
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton style={styles.avatar} />
          <View style={styles.text}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.detail} />
          </View>
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
  },
  text: { gap: spacing.sm },
  name: { width: 64, height: 12 },
  detail: { width: 120, height: 12 },
})

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { Card } from '@/components/Card'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'

type VoiceRowsProps = {
  voices: Voice[]
  renderRow: (voice: Voice) => ReactNode
}

/** A card with one row per voice, and dividers between them. */
export function VoiceRows({ voices, renderRow }: VoiceRowsProps) {
  const colors = useColors()
  return (
    <Card style={styles.card}>
      {voices.map((voice, index) => (
        <View
          key={voice.id}
          style={[
            styles.row,
            index > 0 && styles.divider,
            { borderColor: colors.border },
          ]}
        >
          {renderRow(voice)}
        </View>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
  },
  divider: { borderTopWidth: 1 },
})

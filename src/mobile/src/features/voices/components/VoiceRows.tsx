import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { CardListItem } from '@/components/CardListItem'
import { spacing } from '@/components/theme'

type VoiceRowsProps = {
  voices: Voice[]
  renderRow: (voice: Voice) => ReactNode
}

/** A card with one row per voice. */
export function VoiceRows({ voices, renderRow }: VoiceRowsProps) {
  return (
    <View>
      {voices.map((voice, index) => (
        <CardListItem key={voice.id} index={index} itemCount={voices.length}>
          <View style={styles.row}>{renderRow(voice)}</View>
        </CardListItem>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
})

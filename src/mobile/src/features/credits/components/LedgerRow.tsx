import { StyleSheet, View } from 'react-native'
import type { LedgerEntry } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { spacing } from '@/components/theme'
import { formatRelativeDate } from '@/utils/formatTime'
import { describeLedgerEntry } from '../utils/describeLedgerEntry'

function formatDelta(delta: number): string {
  return delta > 0 ? `+${delta}` : String(delta).replace('-', '−')
}

export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText numberOfLines={2}>{describeLedgerEntry(entry)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatRelativeDate(entry.created_at)}
        </AppText>
      </View>
      <AppText
        variant="bodyStrong"
        color={entry.delta > 0 ? 'success' : 'text'}
        isTabular
      >
        {formatDelta(entry.delta)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
})

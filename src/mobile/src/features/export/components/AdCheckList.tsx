import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'
import type { AdChecks } from '@/api/generated/model'
import { Badge } from '@/components/Badge'
import { spacing } from '@/components/theme'
import { listCheckResults } from '../checkResults'

type AdCheckListProps = {
  checks: AdChecks
  /** Leaves out the checks that passed. */
  isCompact: boolean
}

export function AdCheckList({ checks, isCompact }: AdCheckListProps) {
  const results = listCheckResults(checks).filter(
    ({ isPassed }) => !isPassed || !isCompact
  )
  if (results.length === 0) {
    return null
  }
  return (
    <View style={styles.row}>
      {results.map(({ label, isPassed }) =>
        isPassed ? (
          <Badge key={label} label={label} icon={Check} iconColor="accent" />
        ) : (
          <Badge key={label} label={label} icon={CircleAlert} tone="warning" />
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.md,
  },
})

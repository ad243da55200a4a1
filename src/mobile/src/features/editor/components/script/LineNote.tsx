import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import type { ScheduledLine } from '../../timeline/schedule'

type LineNoteProps = { line: ScheduledLine['line']; isPending: boolean }

/** Shows where the line's claim came from, or that its words have no take yet. */
export function LineNote({ line, isPending }: LineNoteProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()

  if (!line.take && isPending) {
    return (
      <AppText variant="secondary" color="textSecondary">
        {t('line.pending')}
      </AppText>
    )
  }
  if (!line.take) {
    return (
      <View style={styles.row}>
        <CircleAlert size={14} color={colors.warning} />
        <AppText variant="secondary" color="warning" style={styles.text}>
          {t('line.unvoiced')}
        </AppText>
      </View>
    )
  }
  if (!line.source_field) {
    return null
  }
  return (
    <View style={styles.row}>
      <CircleCheck size={14} color={colors.textSecondary} />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {t(`review.sources.${line.source_field}`)}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
})

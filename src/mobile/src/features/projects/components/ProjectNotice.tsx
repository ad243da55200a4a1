import Bell from 'lucide-react-native/icons/bell'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Project } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { formatRelativeDate } from '@/utils/formatTime'
import { isProjectRunning } from '../utils/adStatus'

/** One line above the cards: that the user may leave, or what was ordered. */
export function ProjectNotice({ project }: { project: Project }) {
  const { t } = useTranslation('projects')
  const colors = useColors()
  const { isDenied } = usePermission('notifications')
  const isRunning = isProjectRunning(project)
  const Icon = isRunning && !isDenied ? Bell : Clock
  const runningText = t(
    isDenied ? 'notice.withoutNotifications' : 'notice.withNotifications'
  )
  const summary = t('notice.summary', {
    date: formatRelativeDate(project.created_at),
    lengthSec: project.target_length_sec,
    voiceName: project.voice.name,
  })

  return (
    <View style={styles.row}>
      <Icon size={16} color={colors.textSecondary} />
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {isRunning ? runningText : summary}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  text: { flex: 1 },
})

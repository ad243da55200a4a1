import type { LucideIcon } from 'lucide-react-native'
import Film from 'lucide-react-native/icons/film'
import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export function LibraryShortcuts() {
  const { t } = useTranslation('projects')
  const navigation = useAppNavigation()
  const account = useAccount()
  return (
    <View style={styles.row}>
      <Shortcut
        icon={Film}
        title={t('home.clips')}
        description={t('home.clipCount', { count: account.clip_count })}
        onPress={() => navigation.navigate('ClipLibrary')}
      />
      <Shortcut
        icon={Mic}
        title={t('home.voices')}
        description={t('home.voiceCount', { count: account.voice_count })}
        onPress={() => navigation.navigate('Voices')}
      />
    </View>
  )
}

type ShortcutProps = {
  icon: LucideIcon
  title: string
  description: string
  onPress: () => void
}

function Shortcut({ icon: Icon, title, description, onPress }: ShortcutProps) {
  const colors = useColors()
  const isCompact = useIsShortWindow()
  return (
    <Touchable onPress={onPress} style={styles.fill}>
      <Card style={[styles.card, isCompact && styles.compactCard]}>
        <View
          style={
            !isCompact && [
              styles.iconCircle,
              { backgroundColor: colors.surfaceVariant },
            ]
          }
        >
          <Icon size={18} color={colors.text} />
        </View>
        <View style={styles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        </View>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: spacing.xs,
  },
  compactCard: { paddingVertical: spacing.sm },
  iconCircle: { padding: 11, borderRadius: radius.pill },
})

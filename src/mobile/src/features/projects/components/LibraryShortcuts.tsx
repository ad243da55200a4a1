import Film from 'lucide-react-native/icons/film'
import Mic from 'lucide-react-native/icons/mic'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { spacing } from '@/components/theme'
import { useAccount } from '@/features/auth/hooks/useAccount'
import { useAppNavigation } from '@/navigation/useAppNavigation'

export function LibraryShortcuts() {
  const { t } = useTranslation('projects')
  const navigation = useAppNavigation()
  const account = useAccount()
  return (
    <View style={styles.row}>
      <Card style={styles.card}>
        <ListRow
          icon={Film}
          title={t('home.clips')}
          description={t('home.clipCount', { count: account.clip_count })}
          onPress={() => navigation.navigate('ClipLibrary')}
        />
      </Card>
      <Card style={styles.card}>
        <ListRow
          icon={Mic}
          title={t('home.voices')}
          description={t('home.voiceCount', { count: account.voice_count })}
          onPress={() => navigation.navigate('Voices')}
        />
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, paddingVertical: 6, paddingRight: spacing.xs },
})

import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { spacing } from '@/components/theme'
import { VoiceLabel } from './VoiceLabel'
import { VoicePreviewButton } from './VoicePreviewButton'

export function CloneReady({ voice }: { voice: Voice }) {
  const { t } = useTranslation('voices')
  const { prices } = useConfig()
  return (
    <EmptyState
      illustration="voice"
      badgeIcon={Check}
      title={t('ready.title')}
      message={t('ready.message')}
    >
      <Card style={styles.card}>
        <VoiceLabel
          voice={voice}
          detail={t('cloneStatus.ready', {
            credits: prices.cloned_voice_credits,
          })}
        />
        <VoicePreviewButton voice={voice} />
      </Card>
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
})

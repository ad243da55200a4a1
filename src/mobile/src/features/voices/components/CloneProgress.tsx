import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { EmptyState } from '@/components/EmptyState'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Spinner } from '@/components/Spinner'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'

const STAGES = ['checkingConsent', 'passage', 'building'] as const

/** Shows which stage of the clone the server is working on. */
export function CloneProgress({
  step,
}: {
  step: 'checkingConsent' | 'building'
}) {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const currentIndex = STAGES.indexOf(step)
  return (
    <>
      <OfflineBanner message={t('progress.offline')} />
      <EmptyState
        illustration="voice"
        badgeIcon={step === 'building' ? undefined : ShieldCheck}
        title={t(`progress.${step}.title`)}
        message={t(`progress.${step}.message`)}
      >
        <Card style={styles.stages}>
          {STAGES.map((stage, index) => (
            <View key={stage} style={styles.stage}>
              {index < currentIndex && (
                <CircleCheck size={20} color={colors.accent} />
              )}
              {index === currentIndex && <Spinner size={20} color="accent" />}
              {index > currentIndex && (
                <Circle size={20} color={colors.outline} />
              )}
              <AppText
                variant="bodyMedium"
                color={index > currentIndex ? 'textSecondary' : 'text'}
              >
                {t(`progress.stages.${stage}`)}
              </AppText>
            </View>
          ))}
        </Card>
      </EmptyState>
    </>
  )
}

const styles = StyleSheet.create({
  stages: { alignSelf: 'stretch', gap: spacing.md, padding: spacing.lg },
  stage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})

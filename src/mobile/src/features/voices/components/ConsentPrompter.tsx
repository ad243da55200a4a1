import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { ScrollFade } from './ScrollFade'

type ConsentPrompterProps = {
  hasConsent: boolean
  /** Why the previous recording was refused. */
  advice: ReactNode
}

/** Explains the consent and shows the phrase to say. */
export function ConsentPrompter({ hasConsent, advice }: ConsentPrompterProps) {
  const { t } = useTranslation('voices')
  const isShortWindow = useIsShortWindow()
  const config = useConfig()
  const isPhraseOnly = isShortWindow && hasConsent && !advice
  return (
    <View style={styles.container}>
      <ScrollView focusable contentContainerStyle={styles.content}>
        {!isPhraseOnly && (
          <View style={[styles.group, !isShortWindow && styles.introduction]}>
            <AppText role="heading" variant="subtitle">
              {t('consent.title')}
            </AppText>
            {advice ?? (
              <AppText color="textSecondary">{t('consent.message')}</AppText>
            )}
          </View>
        )}
        <View style={styles.group}>
          <AppText
            variant="secondaryStrong"
            color={hasConsent ? 'accent' : 'textSecondary'}
          >
            {t('consent.instruction')}
          </AppText>
          <AppText
            variant={isShortWindow ? 'subtitle' : 'title'}
            color={hasConsent ? 'text' : 'textSecondary'}
          >
            {t('consent.phrase', { phrase: config.consent_phrase })}
          </AppText>
        </View>
      </ScrollView>
      <ScrollFade />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  group: { gap: spacing.sm },
  introduction: { paddingTop: spacing.sm, paddingBottom: spacing.xxl },
})

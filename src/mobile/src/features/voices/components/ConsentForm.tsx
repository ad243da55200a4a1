import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { ConsentCheckbox } from './ConsentCheckbox'

type ConsentFormProps = PropsWithChildren<{
  hasConsent: boolean
  onConsentChange: (hasConsent: boolean) => void
  /** Hides everything but the phrase, so that it stays in view on small phones. */
  isPhraseOnly: boolean
}>

/** The checkbox and the phrase to say. `children` go above them. */
export function ConsentForm({
  hasConsent,
  onConsentChange,
  isPhraseOnly,
  children,
}: ConsentFormProps) {
  const { t } = useTranslation('voices')
  const isShortWindow = useIsShortWindow()
  const config = useConfig()
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      {!isPhraseOnly && (
        <>
          <View style={styles.group}>
            <AppText role="heading" variant="subtitle">
              {t('consent.title')}
            </AppText>
            <AppText color="textSecondary">{t('consent.message')}</AppText>
          </View>
          <ConsentCheckbox isChecked={hasConsent} onChange={onConsentChange} />
        </>
      )}
      <View style={[styles.group, styles.phrase]}>
        <AppText variant="secondary" color="textSecondary">
          {t('consent.instruction')}
        </AppText>
        <AppText
          variant={isShortWindow && !isPhraseOnly ? 'subtitle' : 'title'}
          color={hasConsent ? 'text' : 'textSecondary'}
        >
          {t('consent.phrase', { phrase: config.consent_phrase })}
        </AppText>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  phrase: {
    flexGrow: 1,
    justifyContent: 'center',
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
  group: { gap: spacing.sm },
})

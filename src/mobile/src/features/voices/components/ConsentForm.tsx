import { Checkbox } from 'expo-checkbox'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { lightColors, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useIsShortWindow } from '@/components/useIsShortWindow'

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
          <Touchable
            role="checkbox"
            aria-checked={hasConsent}
            aria-label={t('consent.checkbox')}
            onPress={() => onConsentChange(!hasConsent)}
          >
            <Card style={styles.checkboxRow}>
              <View aria-hidden style={styles.checkboxSlot}>
                <Checkbox
                  value={hasConsent}
                  onValueChange={onConsentChange}
                  color={hasConsent ? lightColors.success : lightColors.outline}
                  style={styles.checkbox}
                />
              </View>
              <AppText variant="bodyMedium" style={styles.checkboxLabel}>
                {t('consent.checkbox')}
              </AppText>
            </Card>
          </Touchable>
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
  checkboxRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  checkboxSlot: { pointerEvents: 'none' },
  checkbox: { width: 24, height: 24, borderRadius: 4 },
  checkboxLabel: { flex: 1 },
})

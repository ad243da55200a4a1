import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { configQueryOptions } from '@/api/useConfig'
import { AppText, typography } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { AppleSignIn } from '@/features/auth/components/AppleSignIn'
import { EmailForm } from '@/features/auth/components/EmailForm'
import { SignInArtwork } from '@/features/auth/components/SignInArtwork'
import { SignInHeader } from '@/features/auth/components/SignInHeader'
import { useSessionStore } from '@/features/auth/sessionStore'
import type { ScreenProps } from '@/navigation/types'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth')
  const isShortWindow = useIsShortWindow()
  const { data: config } = useQuery(configQueryOptions)
  const welcomeCredits = config?.prices.welcome_credits
  const hasExpired = useSessionStore(
    ({ session }) => session.status === 'signedOut' && session.hasExpired
  )

  return (
    <Screen
      contentStyle={styles.content}
      hasFooterDivider={false}
      footer={
        <>
          {hasExpired && <Banner message={t('sessionExpired')} />}
          <EmailForm
            onCodeSent={(email) => navigation.navigate('VerifyCode', { email })}
          />
          <AppleSignIn />
        </>
      }
    >
      <SignInHeader config={config} />
      <SignInArtwork />
      <AppText role="heading" variant={isShortWindow ? 'title' : 'hero'}>
        {t('headline')}
      </AppText>
      <View>
        {!isShortWindow && (
          <AppText color="textSecondary">{t('pitch')}</AppText>
        )}
        <AppText color="textSecondary" style={styles.welcomeOffer}>
          {welcomeCredits ? t('welcomeOffer', { welcomeCredits }) : null}
        </AppText>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  // Nothing moves when `config` loads.
  welcomeOffer: { minHeight: typography.body.lineHeight },
})

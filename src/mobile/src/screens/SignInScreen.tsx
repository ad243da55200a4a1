import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { configQueryOptions } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme'
import { Wordmark } from '@/components/Wordmark'
import { AppleSignIn } from '@/features/auth/components/AppleSignIn'
import { EmailForm } from '@/features/auth/components/EmailForm'
import { SignInArtwork } from '@/features/auth/components/SignInArtwork'
import { useSessionStore } from '@/features/auth/sessionStore'
import type { ScreenProps } from '@/navigation/types'

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth')
  const welcomeCredits =
    useQuery(configQueryOptions).data?.prices.welcome_credits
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
      <Wordmark />
      <SignInArtwork />
      <AppText role="heading" variant="hero">
        {t('headline')}
      </AppText>
      <AppText color="textSecondary" style={styles.pitch}>
        {welcomeCredits
          ? t('pitchWithCredits', { welcomeCredits })
          : t('pitch')}
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  // Two lines, so that nothing moves when the welcome credits have loaded.
  pitch: { minHeight: 40 },
})

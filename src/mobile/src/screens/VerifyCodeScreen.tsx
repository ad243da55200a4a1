import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isRetryableError } from '@/api/ApiError'
import { getErrorMessage } from '@/api/errorMessages'
import {
  useRequestSignInCode,
  useVerifySignInCode,
} from '@/api/generated/endpoints'
import { AppText, typography } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ErrorBanner } from '@/components/ErrorBanner'
import { ErrorText } from '@/components/ErrorText'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { CODE_LENGTH, CodeInput } from '@/features/auth/components/CodeInput'
import { startSession } from '@/features/auth/session'
import type { ScreenProps } from '@/navigation/types'
import { useServices } from '@/services/ServicesContext'
import { useCountdown } from '@/utils/useCountdown'

const RESEND_DELAY_SEC = 30

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { email } = route.params
  const { t } = useTranslation('auth')
  const services = useServices()
  const [code, setCode] = useState('')
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC)

  const verification = useVerifySignInCode({
    mutation: {
      onSuccess: (session) => startSession(services, session),
      onError: (error) => {
        services.haptics.trigger('error')
        // A full input would ignore the next typed or pasted code.
        if (!isRetryableError(error)) {
          setCode('')
        }
      },
    },
  })
  const codeRequest = useRequestSignInCode({
    mutation: {
      onSuccess: () => {
        changeCode('')
        restartCountdown()
        showToast(t('codeResent'))
      },
    },
  })

  function changeCode(newCode: string): void {
    if (verification.isPending || newCode === code) {
      return
    }
    setCode(newCode)
    verification.reset()
    if (newCode.length === CODE_LENGTH) {
      verification.mutate({ data: { email, code: newCode } })
    }
  }

  return (
    <Screen
      header={<ScreenHeader />}
      hasFooterDivider={false}
      footer={
        <Button
          label={t('signIn')}
          onPress={() => verification.mutate({ data: { email, code } })}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          requiresNetwork
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('checkEmail')}
      </AppText>
      <AppText color="textSecondary" style={styles.instruction}>
        {t('codeSent', { email })}
      </AppText>
      <CodeInput
        code={code}
        onChange={changeCode}
        hasError={verification.isError}
      />
      <View style={styles.error}>
        {verification.isError && (
          <ErrorText message={getErrorMessage(verification.error)} />
        )}
      </View>
      <Button
        label={remainingSec > 0 ? t('resendIn', { remainingSec }) : t('resend')}
        variant="text"
        size="small"
        onPress={() => codeRequest.mutate({ data: { email } })}
        isDisabled={remainingSec > 0}
        isLoading={codeRequest.isPending}
      />
      <ErrorBanner error={codeRequest.error} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  instruction: { marginBottom: spacing.md },
  // Two lines, so that the button below stays still when an error appears.
  error: { minHeight: 2 * typography.secondary.lineHeight },
})

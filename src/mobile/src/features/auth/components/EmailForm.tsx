import { zodResolver } from '@hookform/resolvers/zod'
import Mail from 'lucide-react-native/icons/mail'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useRequestSignInCode } from '@/api/generated/endpoints'
import { Button } from '@/components/Button'
import { ErrorBanner } from '@/components/ErrorBanner'
import { TextField } from '@/components/TextField'

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
})

export function EmailForm({
  onCodeSent,
}: {
  onCodeSent: (email: string) => void
}) {
  const { t } = useTranslation('auth')
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  })
  const codeRequest = useRequestSignInCode()
  const submitEmail = handleSubmit((data) => {
    // The keyboard's Send key stays enabled, and a second code would replace the first.
    if (!codeRequest.isPending) {
      codeRequest.mutate({ data }, { onSuccess: () => onCodeSent(data.email) })
    }
  })
  const isRejectedAddress = codeRequest.error?.code === 'invalid_request'

  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('email')}
            isLabelHidden
            placeholder={t('email')}
            icon={Mail}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitEmail()}
            error={
              fieldState.invalid || isRejectedAddress
                ? t('invalidEmail')
                : undefined
            }
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      />
      {!isRejectedAddress && <ErrorBanner error={codeRequest.error} />}
      <Button
        label={t('sendCode')}
        onPress={submitEmail}
        isLoading={codeRequest.isPending}
        requiresNetwork
      />
    </>
  )
}

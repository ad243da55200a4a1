import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { englishNamespaces } from '@/i18n/resources'

type AdviceCode = keyof typeof englishNamespaces.voices.advice

function hasAdvice(code: string): code is AdviceCode {
  return code in englishNamespaces.voices.advice
}

type RecordingAdviceProps = { errorCode: string; onStartOver: () => void }

/** Says why the server refused a recording, and how to make a better one. */
export function RecordingAdvice({
  errorCode,
  onStartOver,
}: RecordingAdviceProps) {
  const { t } = useTranslation('voices')
  return (
    <Banner
      tone="error"
      message={t(`advice.${hasAdvice(errorCode) ? errorCode : 'unexpected'}`)}
      errorCode={errorCode}
      action={
        errorCode === 'speaker_mismatch'
          ? { label: t('startOver'), onPress: onStartOver }
          : undefined
      }
    />
  )
}

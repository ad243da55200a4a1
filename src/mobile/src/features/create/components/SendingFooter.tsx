import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { useCountdown } from '@/utils/useCountdown'

const SLOW_RESPONSE_SEC = 15

/** Is shown while the Create request is unanswered, when it cannot be cancelled. */
export function SendingFooter() {
  const { t } = useTranslation('create')
  const isOnline = useIsOnline()
  const isSlow = useCountdown(SLOW_RESPONSE_SEC).remainingSec === 0
  const onlineNote = t(
    isSlow ? 'options.sending.slowNote' : 'options.sending.note'
  )

  return (
    <>
      <AppText aria-live="polite" variant="secondary" color="textSecondary">
        {isOnline ? onlineNote : t('options.sending.offlineNote')}
      </AppText>
      <Button
        label={t('options.sending.label')}
        isLoading
        requiresNetwork
        onPress={() => {}}
      />
    </>
  )
}

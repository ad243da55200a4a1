import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import { getErrorCode, getErrorMessage } from '@/api/errorMessages'
import { AppText } from './AppText'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

type ErrorStateProps = { error: unknown; onRetry: () => void }

/** Fills a screen that has no content to show because loading failed. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('needsInternet')}
        message={t('loadsWhenOnline')}
      />
    )
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button
        label={t('tryAgain')}
        icon={RotateCw}
        variant="secondary"
        size="small"
        onPress={onRetry}
      />
      <AppText variant="label" color="textSecondary">
        {getErrorCode(error)}
      </AppText>
    </EmptyState>
  )
}

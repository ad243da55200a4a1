import { NavigationContext } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { hasErrorCode } from '@/api/ApiError'
import { useIsOnline } from '@/api/connectivity'
import { getErrorCode, getErrorMessage } from '@/api/errorMessages'
import { AppText } from './AppText'
import { Button } from './Button'
import { StateMessage } from './StateMessage'
import { radius, spacing } from './theme'
import { useColors } from './useColors'

type ErrorStateProps = { error: unknown; onRetry: () => void }

/** Fills a screen that has no content to show because loading failed. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation()
  // Undefined at start-up, before the navigator mounts.
  const navigation = useContext(NavigationContext)
  const isOnline = useIsOnline()
  if (!isOnline) {
    return (
      <StateMessage
        picture={<ErrorIcon icon={WifiOff} />}
        title={t('needsInternet')}
        message={t('loadsWhenOnline')}
      />
    )
  }
  if (hasErrorCode(error, 'not_found')) {
    return (
      <StateMessage
        picture={<ErrorIcon icon={Trash} />}
        title={t('notFound')}
        message={getErrorMessage(error)}
      >
        {navigation?.canGoBack() && (
          <Button
            label={t('goBack')}
            variant="secondary"
            size="small"
            onPress={navigation.goBack}
          />
        )}
      </StateMessage>
    )
  }
  return (
    <StateMessage
      picture={<ErrorIcon icon={CircleAlert} />}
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
    </StateMessage>
  )
}

export function ErrorIcon({ icon: Icon }: { icon: LucideIcon }) {
  const colors = useColors()
  return (
    <View style={[styles.icon, { backgroundColor: colors.surfaceVariant }]}>
      <Icon size={32} color={colors.text} />
    </View>
  )
}

const styles = StyleSheet.create({
  icon: { padding: spacing.xl, borderRadius: radius.pill },
})

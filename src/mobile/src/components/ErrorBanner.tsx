import type { StyleProp, ViewStyle } from 'react-native'
import { getErrorCode, getErrorMessage } from '@/api/errorMessages'
import { Banner } from './Banner'

type ErrorBannerProps = { error: unknown; style?: StyleProp<ViewStyle> }

/** Shows a failed request beside its control. Renders nothing without an error. */
export function ErrorBanner({ error, style }: ErrorBannerProps) {
  if (!error) {
    return null
  }
  return (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      errorCode={getErrorCode(error)}
      style={style}
    />
  )
}

import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import type { ColorName } from './theme'
import { useColors } from './useColors'

type SpinnerProps = { size?: number; color?: ColorName; label?: string }

export function Spinner({ size = 18, color = 'text', label }: SpinnerProps) {
  const { t } = useTranslation()
  const colors = useColors()
  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      aria-label={label ?? t('loading')}
    />
  )
}

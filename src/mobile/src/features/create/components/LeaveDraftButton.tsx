import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Returns to Home, from where the draft reopens at the current step. */
export function LeaveDraftButton() {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  return (
    <IconButton
      icon={X}
      label={t('draft.leave')}
      onPress={navigation.popToTop}
    />
  )
}

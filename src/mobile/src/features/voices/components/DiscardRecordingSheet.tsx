import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** While `hasRecording`, asks before the screen closes. */
export function DiscardRecordingSheet({
  hasRecording,
}: {
  hasRecording: boolean
}) {
  const { t } = useTranslation('voices')
  const navigation = useAppNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )
  usePreventRemove(hasRecording, ({ data }) => setBlockedAction(data.action))

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { showToast } from '@/components/toast'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { discardEdits } from '../drafts/replaceDraft'

type DiscardButtonProps = { ad: Ad; hasUnrenderedEdits: boolean }

/** Returns to the last rendered video. It shows only while that is possible. */
export function DiscardButton({ ad, hasUnrenderedEdits }: DiscardButtonProps) {
  const { t } = useTranslation('editor', { keyPrefix: 'discard' })
  const isOnline = useIsOnline()
  const [isConfirming, setIsConfirming] = useState(false)
  const mutation = useMutation({
    mutationFn: () => discardEdits(ad),
    onSuccess: () => {
      setIsConfirming(false)
      showToast(t('finished'))
    },
  })
  const canDiscard =
    hasUnrenderedEdits && ad.can_revert && !isAdRunning(ad) && isOnline

  return (
    <>
      {canDiscard && (
        <Button
          label={t('action')}
          variant="text"
          size="small"
          onPress={() => {
            mutation.reset()
            setIsConfirming(true)
          }}
        />
      )}
      <ConfirmSheet
        requiresNetwork
        isVisible={isConfirming}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isLoading={mutation.isPending}
        error={mutation.error}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  )
}

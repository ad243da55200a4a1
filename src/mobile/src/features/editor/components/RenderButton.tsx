import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AdDraft } from '../hooks/useAdDraft'
import type { AdRender } from '../hooks/useAdRender'
import { useHapticTrigger } from '../hooks/useHapticTrigger'
import { PricedButton } from './PricedButton'

type RenderButtonProps = { draft: AdDraft; render: AdRender }

/** Offers Render while there are new edits; otherwise it leads to the video. */
export function RenderButton({ draft: { ad }, render }: RenderButtonProps) {
  const { t } = useTranslation(['editor', 'common'])
  const navigation = useAppNavigation()
  const isOnline = useIsOnline()
  const triggerHaptic = useHapticTrigger()
  const announcedVersion = useRef(ad.render_version)

  useEffect(() => {
    if (
      ad.render_version > announcedVersion.current &&
      navigation.isFocused()
    ) {
      triggerHaptic('success')
      showToast(t('render.finished'))
    }
    announcedVersion.current = ad.render_version
  }, [ad.render_version, navigation, t, triggerHaptic])

  if (render.hasUnrenderedEdits) {
    return (
      <PricedButton
        label={t('render.action')}
        size="small"
        creditAmount={render.creditAmount}
        isDisabled={!render.canRender}
        isLoading={render.isStarting}
        onPress={render.startRender}
        style={[styles.button, !isOnline && styles.offlineButton]}
      />
    )
  }
  const isRunning = isAdRunning(ad)
  return (
    <Button
      label={
        isRunning
          ? t('render.progress', { percent: ad.progress_percent })
          : t('common:next')
      }
      variant={isRunning ? 'secondary' : 'primary'}
      size="small"
      onPress={() =>
        navigation.navigate('Finish', { adId: ad.id }, { pop: true })
      }
      hasSpinner={isRunning}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { minWidth: 80, marginRight: spacing.md },
  // Keeps the offline label on one line on a narrow phone with large text.
  offlineButton: { paddingHorizontal: spacing.sm },
})

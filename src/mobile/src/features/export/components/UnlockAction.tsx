import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { BUTTON_HEIGHTS } from '@/components/theme'
import { useIsShortWindow } from '@/components/useIsShortWindow'
import { PricedButton } from '@/features/editor/components/PricedButton'
import type { AdRender } from '@/features/editor/hooks/useAdRender'
import { AdProgress } from '@/features/projects/components/AdProgress'
import { isAdRunning } from '@/features/projects/utils/adStatus'
import { useAppNavigation } from '@/navigation/useAppNavigation'

type UnlockActionProps = { ad: Ad; render: AdRender }

/** The next step towards exporting a locked ad. */
export function UnlockAction({ ad, render }: UnlockActionProps) {
  const { t } = useTranslation('finish')
  const navigation = useAppNavigation()
  const size = useIsShortWindow() ? 'small' : 'large'

  function openScreen(name: 'Editor' | 'ScriptReview'): void {
    navigation.navigate(name, { adId: ad.id }, { pop: true })
  }

  if (isAdRunning(ad)) {
    return (
      <View style={[styles.progress, { minHeight: BUTTON_HEIGHTS[size] }]}>
        <AdProgress ad={ad} />
      </View>
    )
  }
  if (!render.hasUnrenderedEdits) {
    return (
      <Button
        label={t('reviewScript')}
        size={size}
        onPress={() => openScreen('ScriptReview')}
      />
    )
  }
  if (!render.canRender) {
    return (
      <Button
        label={t('openEditor')}
        size={size}
        onPress={() => openScreen('Editor')}
      />
    )
  }
  return (
    <PricedButton
      label={t('render')}
      size={size}
      creditAmount={render.creditAmount}
      onPress={render.startRender}
      isLoading={render.isStarting}
    />
  )
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
})

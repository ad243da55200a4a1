import { type ComponentRef, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useConfig } from '@/api/useConfig'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { SectionHeader } from '@/components/SectionHeader'
import { spacing } from '@/components/theme'
import { FootageFooter } from '@/features/create/components/FootageFooter'
import { FootageList } from '@/features/create/components/FootageList'
import { FootagePlaceholder } from '@/features/create/components/FootagePlaceholder'
import { FootageSources } from '@/features/create/components/FootageSources'
import { LeaveDraftButton } from '@/features/create/components/LeaveDraftButton'
import { ProductErrorBanner } from '@/features/create/components/ProductErrorBanner'
import { StepHeader } from '@/features/create/components/StepHeader'
import { useFootage } from '@/features/create/hooks/useFootage'

export function CreateFootageScreen() {
  const { t } = useTranslation('create')
  const maxCount = useConfig().limits.project_clip_max_count
  const isMotionReduced = useReducedMotion()
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const footage = useFootage()

  function scrollToTile(offsetY: number): void {
    scrollViewRef.current?.scrollTo({
      y: offsetY - spacing.xs,
      animated: !isMotionReduced,
    })
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StepHeader step="CreateFootage" trailing={<LeaveDraftButton />} />
      }
      footer={<FootageFooter footage={footage} />}
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <SectionHeader
          variant="title"
          title={t('footage.title')}
          detail={t('footage.count', { clipCount: footage.length, maxCount })}
        />
        <OfflineBanner />
        <ProductErrorBanner />
        <FootageSources />
        <FootageList footage={footage} onTileAdded={scrollToTile} />
        {footage.length === 0 && <FootagePlaceholder />}
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xs,
  },
})

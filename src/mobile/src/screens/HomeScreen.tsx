import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { DraftCard } from '@/features/create/components/DraftCard'
import { ReplaceDraftSheet } from '@/features/create/components/ReplaceDraftSheet'
import { UploadStatusStrip } from '@/features/create/components/UploadStatusStrip'
import { useStartNewDraft } from '@/features/create/hooks/useStartNewDraft'
import { HomeHeader } from '@/features/projects/components/HomeHeader'
import { LibraryShortcuts } from '@/features/projects/components/LibraryShortcuts'
import { ProjectGrid } from '@/features/projects/components/ProjectGrid'

export function HomeScreen() {
  const { t } = useTranslation('projects')
  const { startNewDraft, sheetProps } = useStartNewDraft()
  return (
    <Screen
      isScrollable={false}
      header={<HomeHeader />}
      footer={
        <Button label={t('home.create')} icon={Plus} onPress={startNewDraft} />
      }
    >
      <ProjectGrid>
        <OfflineBanner />
        <UploadStatusStrip />
        <LibraryShortcuts />
        <DraftCard />
      </ProjectGrid>
      <ReplaceDraftSheet {...sheetProps} />
    </Screen>
  )
}

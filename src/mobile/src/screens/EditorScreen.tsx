import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { AdFallback } from '@/features/editor/components/AdFallback'
import { Editor } from '@/features/editor/components/Editor'
import { EditorSkeleton } from '@/features/editor/components/EditorSkeleton'
import { useAd } from '@/features/projects/hooks/useAd'
import type { ScreenProps } from '@/navigation/types'

export function EditorScreen({ route }: ScreenProps<'Editor'>) {
  const { adId } = route.params
  const query = useAd(adId)

  if (!query.data?.render_version) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <AdFallback query={query} skeleton={<EditorSkeleton />} />
      </Screen>
    )
  }
  return <Editor key={adId} ad={query.data} />
}

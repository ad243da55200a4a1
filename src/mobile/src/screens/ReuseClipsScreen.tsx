import { useTranslation } from 'react-i18next'
import type { Clip } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { ClipPicker } from '@/features/clips/components/ClipPicker'
import { useClips } from '@/features/clips/hooks/useClips'
import { AddClipsButton } from '@/features/create/components/AddClipsButton'
import { addLibraryClips } from '@/features/create/draftClipActions'
import { useDraft } from '@/features/create/draftStore'
import { useClipSelection } from '@/features/create/hooks/useClipSelection'
import type { ScreenProps } from '@/navigation/types'

export function ReuseClipsScreen({ navigation }: ScreenProps<'ReuseClips'>) {
  const { t } = useTranslation('create')
  const draftClips = useDraft((draft) => draft.clips)
  const selection = useClipSelection<Clip>()
  const isEmpty = useClips().data?.length === 0

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('reuse.title')} leading="close" />}
      footer={
        !isEmpty && (
          <AddClipsButton
            clipCount={selection.items.length}
            onAdd={() => addLibraryClips(selection.items)}
          />
        )
      }
    >
      <ClipPicker
        selectedClipIds={selection.ids}
        addedClipIds={draftClips.map((clip) => clip.clipId)}
        onPressClip={selection.toggleItem}
        emptyAction={
          <Button
            label={t('reuse.emptyAction')}
            variant="secondary"
            size="small"
            onPress={navigation.goBack}
          />
        }
      />
    </Screen>
  )
}

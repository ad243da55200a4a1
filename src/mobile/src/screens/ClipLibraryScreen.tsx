import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/components/theme'
import { useHardwareBack } from '@/components/useHardwareBack'
import { ClipPicker } from '@/features/clips/components/ClipPicker'
import { ClipSheet } from '@/features/clips/components/ClipSheet'
import { DeleteClipsSheet } from '@/features/clips/components/DeleteClipsSheet'
import { useClips } from '@/features/clips/hooks/useClips'
import { useSelection } from '@/features/clips/hooks/useSelection'
import { ReplaceDraftSheet } from '@/features/create/components/ReplaceDraftSheet'
import { UploadStatusStrip } from '@/features/create/components/UploadStatusStrip'
import { removeDraftClip } from '@/features/create/draftClipActions'
import { useStartNewDraft } from '@/features/create/hooks/useStartNewDraft'

// `clips` outlives `name`, so that a closing sheet keeps its content.
type SheetState = { name: 'clip' | 'deletion' | null; clips: Clip[] }

export function ClipLibraryScreen() {
  const { t } = useTranslation(['clips', 'common'])
  const hasClips = Boolean(useClips().data?.length)
  const { startNewDraft, sheetProps } = useStartNewDraft()
  const selection = useSelection<Clip>()
  const [isSelecting, setIsSelecting] = useState(false)
  const [sheet, setSheet] = useState<SheetState>({ name: null, clips: [] })
  const closeSheet = () => setSheet({ ...sheet, name: null })

  function stopSelecting(): void {
    selection.clearItems()
    setIsSelecting(false)
  }

  useHardwareBack(isSelecting, stopSelecting)

  return (
    <Screen
      isScrollable={false}
      isEdgeToEdge
      header={
        <ScreenHeader
          title={t('title')}
          trailing={
            hasClips && (
              <Button
                label={isSelecting ? t('common:cancel') : t('select')}
                variant="text"
                size="small"
                onPress={
                  isSelecting ? stopSelecting : () => setIsSelecting(true)
                }
              />
            )
          }
        />
      }
      footer={
        isSelecting && (
          <Button
            label={t('deletion.confirm', { count: selection.items.length })}
            variant="danger"
            requiresNetwork
            isDisabled={selection.items.length === 0}
            onPress={() =>
              setSheet({ name: 'deletion', clips: selection.items })
            }
          />
        )
      }
    >
      <OfflineBanner message={t('offline')} style={styles.banner} />
      <UploadStatusStrip style={styles.banner} />
      <ClipPicker
        selectedClipIds={isSelecting ? selection.ids : undefined}
        onPressClip={(clip) =>
          isSelecting
            ? selection.toggleItem(clip)
            : setSheet({ name: 'clip', clips: [clip] })
        }
        emptyAction={
          <Button
            label={t('empty.action')}
            onPress={startNewDraft}
            style={styles.emptyAction}
          />
        }
      />
      {sheet.clips.length > 0 && (
        <>
          <ClipSheet
            key={sheet.clips[0].id}
            clip={sheet.clips[0]}
            isVisible={sheet.name === 'clip'}
            onDelete={() => setSheet({ ...sheet, name: 'deletion' })}
            onClose={closeSheet}
          />
          <DeleteClipsSheet
            clips={sheet.clips}
            isVisible={sheet.name === 'deletion'}
            onClipDeleted={(clipId) => {
              removeDraftClip(clipId)
              stopSelecting()
            }}
            onClose={closeSheet}
          />
        </>
      )}
      <ReplaceDraftSheet {...sheetProps} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  emptyAction: { paddingHorizontal: spacing.xl },
})

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { clearTypedText } from '../../drafts/typedLineStore'
import type { LineInput } from '../../edits/lineEdits'
import { removeLineAndOverlays } from '../../edits/overlayEdits'
import { useAdDraft } from '../../hooks/useAdDraft'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useMediaPrefetch } from '../../hooks/useMediaPrefetch'
import { useReviewQueue } from '../../hooks/useReviewQueue'
import { useTakePlayback } from '../../hooks/useTakePlayback'
import { ConflictSheet } from '../ConflictSheet'
import { SpeechFailureSheet } from '../SpeechFailureSheet'
import { TakePlayer } from '../TakePlayer'
import { ApprovalFooter } from './ApprovalFooter'
import { NewLineSheet } from './NewLineSheet'
import { ScriptLineList } from './ScriptLineList'
import { ScriptSummary } from './ScriptSummary'
import { WatchSheet } from './WatchSheet'

export function ScriptReview({ ad }: { ad: Ad }) {
  const { t } = useTranslation(['editor', 'common'])
  const navigation = useAppNavigation()
  const isKeyboardVisible = useIsKeyboardVisible()
  const draft = useAdDraft(ad)
  const queue = useReviewQueue(ad)
  const takePlayback = useTakePlayback(draft.schedule)
  const [activeSheet, setActiveSheet] = useState<
    'watch' | 'newLine' | 'removeLine' | null
  >(null)
  const [lineToRemove, setLineToRemove] = useState<LineInput | null>(null)
  useMediaPrefetch(draft)

  const closeSheet = () => setActiveSheet(null)
  const openEditor = () =>
    navigation.navigate('Editor', { adId: ad.id }, { pop: true })
  const confirmRemoval = ({ id }: LineInput) => {
    draft.applyEdit((timeline) => removeLineAndOverlays(timeline, id))
    clearTypedText(id)
    closeSheet()
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('review.title', {
            count: queue.adCount,
            number: ad.index + 1,
          })}
          trailing={
            <Button
              label={t('common:edit')}
              variant="text"
              size="small"
              onPress={openEditor}
            />
          }
        />
      }
      isScrollable={false}
      footer={
        !isKeyboardVisible && (
          <ApprovalFooter
            draft={draft}
            queue={queue}
            onOpenEditor={openEditor}
          />
        )
      }
    >
      <ScriptLineList
        draft={draft}
        takePlayback={takePlayback}
        onAdd={() => setActiveSheet('newLine')}
        onRemove={(line) => {
          setLineToRemove(line)
          setActiveSheet('removeLine')
        }}
      >
        <ScriptSummary
          draft={draft}
          onOpenEditor={openEditor}
          onWatch={() => {
            takePlayback.stop()
            setActiveSheet('watch')
          }}
        />
      </ScriptLineList>

      <TakePlayer playback={takePlayback} />
      <WatchSheet
        draft={draft}
        isVisible={activeSheet === 'watch'}
        onClose={closeSheet}
      />
      <NewLineSheet
        draft={draft}
        isVisible={activeSheet === 'newLine'}
        onRevoice={takePlayback.playLine}
        onClose={closeSheet}
      />
      {lineToRemove && (
        <ConfirmSheet
          isVisible={activeSheet === 'removeLine'}
          title={t('review.removeTitle')}
          message={t('review.removeMessage', { text: lineToRemove.text })}
          confirmLabel={t('common:remove')}
          onConfirm={() => confirmRemoval(lineToRemove)}
          onClose={closeSheet}
        />
      )}
      <SpeechFailureSheet draft={draft} />
      <ConflictSheet draft={draft} />
    </Screen>
  )
}

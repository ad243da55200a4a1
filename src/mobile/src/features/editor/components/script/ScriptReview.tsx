import Check from 'lucide-react-native/icons/check'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { Ad } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ErrorBanner } from '@/components/ErrorBanner'
import { Screen } from '@/components/Screen'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { clearTypedText, useTypedLineStore } from '../../drafts/typedLineStore'
import type { LineInput } from '../../edits/lineEdits'
import { removeLineAndOverlays } from '../../edits/overlayEdits'
import { useAdDraft } from '../../hooks/useAdDraft'
import { useAdRender } from '../../hooks/useAdRender'
import { useApproveScript } from '../../hooks/useApproveScript'
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible'
import { useMediaPrefetch } from '../../hooks/useMediaPrefetch'
import { useTakePlayback } from '../../hooks/useTakePlayback'
import { ConflictSheet } from '../ConflictSheet'
import { IssueBanner } from '../IssueBanner'
import { SpeechFailureSheet } from '../SpeechFailureSheet'
import { TakePlayer } from '../TakePlayer'
import { NewLineSheet } from './NewLineSheet'
import { ScriptLineList } from './ScriptLineList'
import { ScriptSummary } from './ScriptSummary'
import { WatchSheet } from './WatchSheet'

type ScriptReviewProps = { ad: Ad; header: ReactNode }

export function ScriptReview({ ad, header }: ScriptReviewProps) {
  const { t } = useTranslation(['editor', 'common'])
  const navigation = useAppNavigation()
  const isKeyboardVisible = useIsKeyboardVisible()
  const draft = useAdDraft(ad)
  const render = useAdRender(draft)
  const approval = useApproveScript(ad, render)
  const takePlayback = useTakePlayback(draft.schedule)
  const [openSheet, setOpenSheet] = useState<
    'watch' | 'newLine' | 'removeLine' | null
  >(null)
  const [lineToRemove, setLineToRemove] = useState<LineInput | null>(null)
  const { lines } = draft.schedule
  const hasUnsubmittedText = useTypedLineStore(({ texts }) =>
    lines.some(({ line }) => (texts[line.id] ?? line.text) !== line.text)
  )
  useMediaPrefetch(draft)

  const closeSheet = () => setOpenSheet(null)
  const openScreen = (name: 'Editor' | 'Finish') =>
    navigation.navigate(name, { adId: ad.id }, { pop: true })
  const confirmRemoval = ({ id }: LineInput) => {
    draft.applyEdit((timeline) => removeLineAndOverlays(timeline, id))
    clearTypedText(id)
    closeSheet()
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        !isKeyboardVisible && (
          <>
            {render.hasUnrenderedEdits && (
              <IssueBanner
                draft={draft}
                onReplaceClip={() => openScreen('Editor')}
              />
            )}
            <ErrorBanner error={approval.error} />
            {hasUnsubmittedText && (
              <AppText variant="secondary" color="textSecondary" align="center">
                {t('review.finishEditing')}
              </AppText>
            )}
            <Button
              requiresNetwork
              label={t(
                ad.script_approved ? 'review.continue' : 'review.approve'
              )}
              icon={Check}
              isDisabled={hasUnsubmittedText || draft.pendingLineIds.length > 0}
              isLoading={approval.isPending}
              onPress={() =>
                approval.mutate(undefined, {
                  onSuccess: () => openScreen('Finish'),
                })
              }
            />
          </>
        )
      }
    >
      <ScriptLineList
        draft={draft}
        takePlayback={takePlayback}
        onAdd={() => setOpenSheet('newLine')}
        onRemove={(line) => {
          setLineToRemove(line)
          setOpenSheet('removeLine')
        }}
      >
        <ScriptSummary
          draft={draft}
          onOpenEditor={() => openScreen('Editor')}
          onWatch={() => {
            takePlayback.stop()
            setOpenSheet('watch')
          }}
        />
      </ScriptLineList>

      <TakePlayer playback={takePlayback} />
      <WatchSheet
        draft={draft}
        isVisible={openSheet === 'watch'}
        onClose={closeSheet}
      />
      <NewLineSheet
        draft={draft}
        isVisible={openSheet === 'newLine'}
        onRevoice={takePlayback.playLine}
        onClose={closeSheet}
      />
      {lineToRemove && (
        <ConfirmSheet
          isVisible={openSheet === 'removeLine'}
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

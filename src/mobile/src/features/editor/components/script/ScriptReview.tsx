import Check from 'lucide-react-native/icons/check'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Ad } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { ErrorBanner } from '@/components/ErrorBanner'
import { OfflineBanner } from '@/components/OfflineBanner'
import { Screen } from '@/components/Screen'
import { spacing } from '@/components/theme'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatClockTime } from '@/utils/formatTime'
import { clearTypedText, useTypedLineStore } from '../../drafts/typedLineStore'
import { type LineInput, removeLine } from '../../edits/lineEdits'
import { useAdDraft } from '../../hooks/useAdDraft'
import { useApproveScript } from '../../hooks/useApproveScript'
import { useMediaPrefetch } from '../../hooks/useMediaPrefetch'
import { useTakePlayback } from '../../hooks/useTakePlayback'
import { convertFramesToMs } from '../../timeline/frames'
import { ConflictSheet } from '../ConflictSheet'
import { IssueBanner } from '../IssueBanner'
import { SpeechFailureSheet } from '../SpeechFailureSheet'
import { TakePlayer } from '../TakePlayer'
import { NewLineSheet } from './NewLineSheet'
import { ScriptLineCard } from './ScriptLineCard'
import { WatchSheet } from './WatchSheet'

type ScriptReviewProps = { ad: Ad; header: ReactNode }

export function ScriptReview({ ad, header }: ScriptReviewProps) {
  const { t } = useTranslation(['editor', 'common', 'projects'])
  const navigation = useAppNavigation()
  const draft = useAdDraft(ad)
  const approval = useApproveScript(draft)
  const takePlayback = useTakePlayback(draft.schedule)
  const [openSheet, setOpenSheet] = useState<
    'watch' | 'newLine' | 'removeLine' | null
  >(null)
  const [lineToRemove, setLineToRemove] = useState<LineInput | null>(null)
  const { lines, frameCount } = draft.schedule
  const hasUnsubmittedText = useTypedLineStore(({ texts }) =>
    lines.some(({ line }) => (texts[line.id] ?? line.text) !== line.text)
  )
  useMediaPrefetch(draft)

  const closeSheet = () => setOpenSheet(null)
  const openScreen = (name: 'Editor' | 'Finish') =>
    navigation.navigate(name, { adId: ad.id }, { pop: true })
  const confirmRemoval = ({ id }: LineInput) => {
    draft.applyEdit((timeline) => removeLine(timeline, id))
    clearTypedText(id)
    closeSheet()
  }

  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <>
          <IssueBanner
            draft={draft}
            onReplaceClip={() => openScreen('Editor')}
          />
          <ErrorBanner error={approval.error} />
          {hasUnsubmittedText && (
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('review.finishEditing')}
            </AppText>
          )}
          <Button
            requiresNetwork
            label={t(ad.script_approved ? 'review.continue' : 'review.approve')}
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
      }
    >
      <OfflineBanner message={t('offline')} />
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          <AppText variant="heading">
            {ad.angle ? t(`projects:angles.${ad.angle}`) : ad.product_name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" isTabular>
            {t('review.summary', {
              duration: formatClockTime(convertFramesToMs(frameCount)),
              voice: ad.voice.name,
            })}
          </AppText>
        </View>
        <Button
          label={t('review.watch')}
          icon={Play}
          variant="secondary"
          size="small"
          onPress={() => {
            takePlayback.stop()
            setOpenSheet('watch')
          }}
        />
      </View>
      {draft.isVoiceDeleted && (
        <Banner
          message={t('line.voiceDeleted')}
          action={{
            label: t('review.openEditor'),
            onPress: () => openScreen('Editor'),
          }}
        />
      )}
      {lines.length === 0 && (
        <Banner tone="info" message={t('review.noLines')} />
      )}
      {lines.length > 0 && draft.timeline.is_voiceover_muted && (
        <Banner tone="info" message={t('review.muted')} />
      )}
      {lines.map((scheduledLine) => (
        <ScriptLineCard
          key={scheduledLine.line.id}
          draft={draft}
          scheduledLine={scheduledLine}
          takePlayback={takePlayback}
          onRemove={() => {
            setLineToRemove(scheduledLine.line)
            setOpenSheet('removeLine')
          }}
        />
      ))}
      {!draft.isVoiceDeleted &&
        lines.length < draft.context.limits.voice_line_max_count && (
          <Button
            label={t('line.add')}
            icon={Plus}
            variant="text"
            size="small"
            onPress={() => setOpenSheet('newLine')}
          />
        )}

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

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  summaryText: { flex: 1 },
})

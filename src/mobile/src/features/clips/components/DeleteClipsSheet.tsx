import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ErrorBanner } from '@/components/ErrorBanner'
import { RemoteImage } from '@/components/RemoteImage'
import { Sheet } from '@/components/Sheet'
import { radius, spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { i18n } from '@/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { type DeletionPlan, useClipDeletion } from '../hooks/useClipDeletion'

type DeleteClipsSheetProps = {
  clips: Clip[]
  isVisible: boolean
  onClipDeleted: (clipId: string) => void
  onClose: () => void
}

function describeDeletion(clipCount: number, plan: DeletionPlan | undefined) {
  const t = i18n.getFixedT(null, 'clips')
  const count = plan?.deletableClipIds.length ?? clipCount
  if (plan && count === 0) {
    return {
      title: t('inUse.title', { count: clipCount }),
      message:
        clipCount === 1
          ? t('inUse.oneClip', { count: plan.unfinishedAdCount })
          : t('inUse.severalClips'),
    }
  }
  const sentences = [
    t('deletion.message', { count }),
    plan?.affectsFinishedAds && t('deletion.finishedAds'),
    plan?.blockedClipCount &&
      t('deletion.blocked', { count: plan.blockedClipCount }),
  ]
  return {
    title: t('deletion.title', { count }),
    message: sentences.filter(Boolean).join(' '),
  }
}

export function DeleteClipsSheet({
  clips,
  isVisible,
  onClipDeleted,
  onClose,
}: DeleteClipsSheetProps) {
  const { t } = useTranslation(['clips', 'common'])
  const navigation = useAppNavigation()
  const clipIds = clips.map((clip) => clip.id)
  const { planQuery, deletion } = useClipDeletion(
    clipIds,
    isVisible,
    onClipDeleted
  )
  const plan = planQuery.data
  const count = plan?.deletableClipIds.length ?? clips.length
  const blockingProjectId = count === 0 ? plan?.unfinishedProjectId : null
  const { title, message } = describeDeletion(clips.length, plan)

  function deleteClips(confirmedPlan: DeletionPlan): void {
    deletion.mutate(confirmedPlan, {
      onSuccess: () => {
        showToast(t('deletion.done', { count }))
        onClose()
      },
    })
  }

  function openProject(projectId: string): void {
    onClose()
    navigation.navigate('Project', { projectId })
  }

  function renderAction() {
    if (planQuery.isError) {
      return (
        <Button
          label={t('common:tryAgain')}
          requiresNetwork
          onPress={planQuery.refetch}
        />
      )
    }
    if (blockingProjectId) {
      return (
        <Button
          label={t('inUse.seeProject')}
          onPress={() => openProject(blockingProjectId)}
        />
      )
    }
    return (
      <Button
        label={t('deletion.confirm', { count })}
        variant="danger"
        requiresNetwork
        isLoading={planQuery.isFetching || deletion.isPending}
        onPress={() => plan && deleteClips(plan)}
      />
    )
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={title}
      isTitleHidden
      footer={
        <>
          {renderAction()}
          <Button
            label={blockingProjectId ? t('common:close') : t('common:cancel')}
            variant="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <View style={styles.row}>
        <RemoteImage url={clips[0].thumbnail_url} style={styles.thumbnail} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
      </View>
      <ErrorBanner error={planQuery.error ?? deletion.error} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: { width: 48, height: 72, borderRadius: radius.thumbnail },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
})

import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { spacing } from '@/components/theme'
import { removeDraftClip, updateDraftClip } from '../draftClipActions'
import type { DraftClip } from '../draftStore'

/** Replaces Next until the user keeps or removes `clips`. */
export function UnconfirmedClipsPrompt({ clips }: { clips: DraftClip[] }) {
  const { t } = useTranslation(['create', 'common'])
  const count = clips.length
  const name = clips[0].previousProduct?.name

  const removeClips = () =>
    clips.forEach(({ clipId }) => removeDraftClip(clipId))
  const keepClips = () =>
    clips.forEach(({ clipId }) =>
      updateDraftClip(clipId, { previousProduct: undefined })
    )

  return (
    <>
      <View role="alert">
        <AppText variant="bodyStrong">{t('footage.unconfirmed.title')}</AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {t('footage.unconfirmed.message', { count, name })}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('footage.unconfirmed.keep')}
          variant="secondary"
          onPress={keepClips}
          style={styles.action}
        />
        <Button
          label={t('common:remove')}
          onPress={removeClips}
          style={styles.action}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
})

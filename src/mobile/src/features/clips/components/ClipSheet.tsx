import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { StreamingPlayer } from '@/components/StreamingPlayer'
import { spacing } from '@/components/theme'
import { formatRelativeDate, formatSeconds } from '@/utils/formatTime'
import { useUnsentLabels } from '../clipLabelStore'
import { usePlayerSize } from '../hooks/usePlayerSize'
import { ClipLabelField } from './ClipLabelField'

type ClipSheetProps = {
  clip: Clip
  isVisible: boolean
  onDelete: () => void
  onClose: () => void
}

/** Plays a clip of the library and offers to rename or delete it. */
export function ClipSheet({
  clip,
  isVisible,
  onDelete,
  onClose,
}: ClipSheetProps) {
  const { t } = useTranslation(['clips', 'common'])
  const label = useUnsentLabels()[clip.id] ?? clip.label
  const playerSize = usePlayerSize(clip.width / clip.height)
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`source.${clip.source}`)}
      trailing={
        <AppText variant="secondary" color="textSecondary" isTabular>
          {`${formatSeconds(clip.duration_ms)} · ${formatRelativeDate(clip.created_at)}`}
        </AppText>
      }
      footer={
        <View style={styles.actions}>
          <Button
            label={t('common:delete')}
            variant="danger"
            onPress={onDelete}
            style={styles.action}
          />
          <Button
            label={t('common:done')}
            onPress={onClose}
            style={styles.action}
          />
        </View>
      }
    >
      <StreamingPlayer
        videoUrl={clip.preview_url ?? clip.original_url}
        posterUrl={clip.thumbnail_url}
        style={[styles.player, playerSize]}
      />
      <ClipLabelField clipId={clip.id} initialLabel={label} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  player: { alignSelf: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
})

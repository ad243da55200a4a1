import { useIsFocused } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ErrorText } from '@/components/ErrorText'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { formatClockTime } from '@/utils/formatTime'
import { useTypedLineStore } from '../../drafts/typedLineStore'
import { listLineSegments } from '../../edits/lineEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useLineForm } from '../../hooks/useLineForm'
import type { TakePlayback } from '../../hooks/useTakePlayback'
import { convertFramesToMs } from '../../timeline/frames'
import type { ScheduledLine } from '../../timeline/schedule'
import { LineFormActions } from '../LineFormActions'
import { SegmentThumbnail } from '../SegmentThumbnail'
import { TakeButton } from '../TakeButton'
import { InlineLineField } from './InlineLineField'
import { LineNotes } from './LineNotes'

type ScriptLineCardProps = {
  draft: AdDraft
  scheduledLine: ScheduledLine
  takePlayback: TakePlayback
  onFocus: () => void
  onRemove: () => void
}

export function ScriptLineCard({
  draft,
  scheduledLine: { line, startFrame },
  takePlayback,
  onFocus,
  onRemove,
}: ScriptLineCardProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const hasTypedText = useTypedLineStore((state) => line.id in state.texts)
  // The editor, on top of this screen, types into the same store.
  const isEditing = useIsFocused() && hasTypedText
  const form = useLineForm(draft, line, { onRevoice: takePlayback.playLine })
  const [segment] = listLineSegments(draft.timeline, line.id)
  const isPending = draft.pendingLineIds.includes(line.id)

  const startEditing = () => {
    if (draft.isVoiceDeleted) {
      showToast(t('line.voiceDeleted'), 'info')
    } else {
      form.setText(line.text)
    }
  }
  const heading = (
    <AppText variant="secondary" color="textSecondary" isTabular>
      {t(`review.roles.${line.role}`, {
        time: formatClockTime(convertFramesToMs(startFrame)),
      })}
    </AppText>
  )

  return (
    <Card isSelected={isEditing} style={styles.card}>
      <View style={styles.row}>
        <SegmentThumbnail
          segment={segment}
          clip={draft.context.clips[segment.clip_id]}
          width={42}
          height={72}
        />
        {isEditing ? (
          <>
            <View style={styles.text}>
              {heading}
              <InlineLineField form={form} onFocus={onFocus} />
            </View>
            <IconButton
              icon={Trash2}
              label={t('line.remove')}
              onPress={onRemove}
            />
          </>
        ) : (
          <>
            <Touchable
              accessibilityHint={t('line.editHint')}
              onPress={startEditing}
              style={styles.text}
            >
              <View style={styles.heading}>
                {heading}
                {!draft.isVoiceDeleted && (
                  <Pencil size={12} color={colors.textSecondary} />
                )}
              </View>
              <AppText variant="bodyMedium">{line.text}</AppText>
              <View style={styles.notes}>
                <LineNotes
                  timeline={draft.timeline}
                  line={line}
                  isPending={isPending}
                />
              </View>
            </Touchable>
            <TakeButton
              line={line}
              isPending={isPending}
              playback={takePlayback}
              onEdit={startEditing}
            />
          </>
        )}
      </View>
      {isEditing && form.error ? <ErrorText message={form.error} /> : null}
      {isEditing && <LineFormActions form={form} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 10 },
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The notes extend under the play button.
  notes: { marginRight: -MIN_TOUCH_SIZE },
})

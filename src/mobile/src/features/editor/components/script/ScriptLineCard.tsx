import { useIsFocused } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText, typography } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { showToast } from '@/components/toast'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { formatClockTime } from '@/utils/formatTime'
import { useTypedLineStore } from '../../drafts/typedLineStore'
import type { AdDraft } from '../../hooks/useAdDraft'
import { useLineForm } from '../../hooks/useLineForm'
import type { TakePlayback } from '../../hooks/useTakePlayback'
import { convertFramesToMs } from '../../timeline/frames'
import { findSegmentAt, type ScheduledLine } from '../../timeline/schedule'
import { hasSameWords } from '../../timeline/subtitles'
import { splitOverlayLines } from '../../timeline/textLayout'
import { LineFormActions } from '../LineFormActions'
import { SegmentThumbnail } from '../SegmentThumbnail'
import { TakeButton } from '../TakeButton'
import { LineNote } from './LineNote'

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
  const { segment } = findSegmentAt(draft.schedule, startFrame)
  const overlayText = splitOverlayLines(segment).join(' · ')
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
              <TextInput
                autoFocus
                multiline
                aria-label={t('line.field')}
                value={form.text}
                onChangeText={form.setText}
                onFocus={onFocus}
                maxLength={draft.context.limits.voice_line_max_length}
                submitBehavior="blurAndSubmit"
                returnKeyType="done"
                cursorColor={colors.text}
                style={[
                  typography.bodyMedium,
                  styles.input,
                  { color: colors.text },
                ]}
              />
              {form.error ? (
                <AppText role="alert" variant="secondary" color="error">
                  {form.error}
                </AppText>
              ) : null}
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
              <View style={styles.note}>
                <LineNote line={line} isPending={isPending} />
                {overlayText !== '' &&
                  !hasSameWords(overlayText, line.text) && (
                    <AppText variant="secondary" color="textSecondary">
                      {t('review.overlay', { text: overlayText })}
                    </AppText>
                  )}
              </View>
            </Touchable>
            <TakeButton
              line={line}
              isPending={isPending}
              playback={takePlayback}
            />
          </>
        )}
      </View>
      {isEditing && <LineFormActions form={form} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 10 },
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The note extends under the play button.
  note: { marginRight: -MIN_TOUCH_SIZE },
  input: {
    minHeight: 60,
    padding: 0,
    textAlignVertical: 'top',
    // The card's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

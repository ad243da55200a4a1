import { uniq } from 'es-toolkit'
import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Type from 'lucide-react-native/icons/type'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { type ColorName, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { listLineSegments } from '../../edits/lineEdits'
import type { ScheduledLine } from '../../timeline/schedule'
import { formatOverlayText } from '../../timeline/textLayout'
import type { Timeline } from '../../timeline/types'
import { hasSameWords } from '../../timeline/words'

type LineNotesProps = {
  timeline: Timeline
  line: ScheduledLine['line']
  isPending: boolean
}

/** The line's take status, the source of its claim, and the other text on its shots. */
export function LineNotes({ timeline, line, isPending }: LineNotesProps) {
  const { t } = useTranslation('editor')
  if (!line.take && isPending) {
    return <Note icon={AudioLines} text={t('line.pending')} />
  }
  const overlayTexts = uniq(
    listLineSegments(timeline, line.id).map(formatOverlayText)
  ).filter((text) => text !== '' && !hasSameWords(text, line.text))

  return (
    <>
      {!line.take && (
        <Note icon={CircleAlert} color="warning" text={t('review.unvoiced')} />
      )}
      {line.source_field && (
        <Note
          icon={CircleCheck}
          text={t(`review.sources.${line.source_field}`)}
        />
      )}
      {overlayTexts.map((text) => (
        <Note key={text} icon={Type} text={t('review.overlay', { text })} />
      ))}
    </>
  )
}

type NoteProps = { icon: LucideIcon; text: string; color?: ColorName }

function Note({ icon: Icon, text, color = 'textSecondary' }: NoteProps) {
  const colors = useColors()
  return (
    <View style={styles.row}>
      <Icon size={14} color={colors[color]} style={styles.icon} />
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
})

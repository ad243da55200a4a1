import X from 'lucide-react-native/icons/x'
import { useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { OverlayPosition } from '@/api/generated/model'
import { IconButton } from '@/components/IconButton'
import { SegmentedControl } from '@/components/SegmentedControl'
import { TextField } from '@/components/TextField'
import {
  type SegmentSettings,
  setSegmentSettings,
} from '../../edits/segmentEdits'
import { isEndCard } from '../../timeline/textLayout'
import { TextStylePicker } from './TextStylePicker'
import type { SegmentToolProps } from './types'

export function TextTool({ draft, segment, clip }: SegmentToolProps) {
  const { t } = useTranslation('editor')
  const typingKey = useId()
  const savedText = segment.overlay_text ?? ''
  // The segment holds the trimmed text, and undo can replace it while typing.
  const [typedText, setTypedText] = useState(savedText)
  const text = typedText.trim() === savedText ? typedText : savedText
  const { segments } = draft.timeline
  const hasEndCard = isEndCard(segments, segment)

  // An end card may span several segments, which change together.
  const [segmentIds] = useState(() =>
    (hasEndCard
      ? segments.filter((item) => isEndCard(segments, item))
      : [segment]
    ).map(({ id }) => id)
  )

  const changeOverlay = (
    settings: Partial<SegmentSettings>,
    mergeKey?: string
  ) =>
    draft.applyEdit(
      (timeline) =>
        segmentIds.reduce(
          (result, id) => setSegmentSettings(result, id, settings),
          timeline
        ),
      mergeKey
    )
  const changeText = (newText: string) => {
    setTypedText(newText)
    changeOverlay({ overlay_text: newText.trim() || null }, typingKey)
  }

  return (
    <>
      <TextField
        multiline
        isLabelHidden
        autoFocus={!savedText}
        label={t('text.field')}
        placeholder={t('text.placeholder')}
        hint={hasEndCard ? t('text.endCardHint') : undefined}
        value={text}
        onChangeText={changeText}
        maxLength={draft.context.limits.overlay_text_max_length}
        style={text.includes('\n') ? styles.tallInput : styles.input}
        trailing={
          text ? (
            <IconButton
              icon={X}
              label={t('text.remove')}
              onPress={() => changeText('')}
              style={styles.clearButton}
            />
          ) : null
        }
      />
      <SegmentedControl
        label={t('text.position')}
        options={Object.values(OverlayPosition).map((position) => ({
          value: position,
          label: t(`text.positions.${position}`),
        }))}
        value={segment.overlay_position}
        onChange={(position) => changeOverlay({ overlay_position: position })}
      />
      <TextStylePicker
        value={segment.overlay_style}
        onChange={(styleName) => changeOverlay({ overlay_style: styleName })}
        backgroundClip={clip}
        tileHeight={56}
      />
    </>
  )
}

const styles = StyleSheet.create({
  input: { height: 76 },
  tallInput: { height: 88 },
  // Level with the first line of text.
  clearButton: { alignSelf: 'flex-start', marginTop: 2 },
})

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { TextField } from '@/components/TextField'
import { renameClip } from '../clipLabelStore'

type ClipLabelFieldProps = { clipId: string; initialLabel: string }

/** Renames the clip with each keystroke. */
export function ClipLabelField({ clipId, initialLabel }: ClipLabelFieldProps) {
  const { t } = useTranslation('clips')
  const { limits } = useConfig()
  const [label, setLabel] = useState(initialLabel)
  return (
    <TextField
      label={t('label.title')}
      placeholder={t('label.placeholder')}
      hint={t('label.hint')}
      maxLength={limits.clip_label_max_length}
      returnKeyType="done"
      value={label}
      onChangeText={(text) => {
        setLabel(text)
        renameClip(clipId, text)
      }}
    />
  )
}

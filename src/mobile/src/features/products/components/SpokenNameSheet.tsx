import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { TextField } from '@/components/TextField'
import { PronunciationPreviewButton } from '@/features/voices/components/PronunciationPreviewButton'

type SpokenNameSheetProps = {
  isVisible: boolean
  spelling: string
  /** Is spoken while `spelling` is empty. */
  writtenName: string
  voiceId: string | null
  finishedAdCount: number
  onChangeSpelling: (spelling: string) => void
  onSave: () => void
  onClose: () => void
}

export function SpokenNameSheet({
  isVisible,
  spelling,
  writtenName,
  voiceId,
  finishedAdCount,
  onChangeSpelling,
  onSave,
  onClose,
}: SpokenNameSheetProps) {
  const { t } = useTranslation(['products', 'common'])
  const { limits } = useConfig()
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('speech.sheetTitle')}
      footer={<Button label={t('common:save')} onPress={onSave} />}
    >
      <TextField
        label={t('fields.spoken_name')}
        placeholder={t('placeholders.spoken_name')}
        hint={t('speech.hint')}
        maxLength={limits.spoken_name_max_length}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="done"
        value={spelling}
        onChangeText={onChangeSpelling}
        trailing={
          <PronunciationPreviewButton
            text={spelling.trim() || writtenName}
            voiceId={voiceId}
          />
        }
      />
      {finishedAdCount > 0 && (
        <Banner message={t('speech.finishedAds', { count: finishedAdCount })} />
      )}
    </Sheet>
  )
}

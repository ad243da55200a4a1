import { useTranslation } from 'react-i18next'
import { previewPronunciation } from '@/api/generated/endpoints'
import { useAudioPlayback } from '../hooks/useAudioPlayback'
import { useReadyVoices } from '../hooks/useVoices'
import { PlaybackButton } from './PlaybackButton'

type PronunciationPreviewButtonProps = {
  text: string
  /** The first studio voice speaks if this is null or no longer ready. */
  voiceId: string | null
}

/** Says a "Say it like" spelling, for free. */
export function PronunciationPreviewButton({
  text,
  voiceId,
}: PronunciationPreviewButtonProps) {
  const { t } = useTranslation('voices')
  const voices = useReadyVoices() ?? []
  const playback = useAudioPlayback(async () => {
    const voice = voices.find(({ id }) => id === voiceId) ?? voices[0]
    return (await previewPronunciation(voice.id, { text })).audio_url
  })

  return (
    <PlaybackButton
      playback={playback}
      name={t('pronunciation')}
      isDisabled={voices.length === 0 || text.trim() === ''}
    />
  )
}

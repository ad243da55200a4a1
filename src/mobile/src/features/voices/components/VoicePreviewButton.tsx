import { getVoice } from '@/api/generated/endpoints'
import type { Voice } from '@/api/generated/model'
import { cacheMedia } from '@/api/mediaCache'
import { useColors } from '@/components/useColors'
import { Waveform } from '@/components/Waveform'
import { useServices } from '@/services/ServicesContext'
import { useAudioPlayback } from '../hooks/useAudioPlayback'
import { DECORATIVE_LEVELS } from '../utils/levels'
import { PlaybackButton } from './PlaybackButton'

type VoicePreviewButtonProps = { voice: Voice; hasProgress?: boolean }

export function VoicePreviewButton({
  voice,
  hasProgress = false,
}: VoicePreviewButtonProps) {
  const colors = useColors()
  const { files } = useServices()
  const playback = useAudioPlayback(async () => {
    // A newly started server makes its studio previews moments after it lists the voices.
    const url = voice.preview_url ?? (await getVoice(voice.id)).preview_url
    if (!url) {
      throw new Error(`Voice ${voice.id} has no preview_url`)
    }
    return cacheMedia(files, url)
  })

  return (
    <>
      {hasProgress && playback.isPlaying && (
        <Waveform
          levels={DECORATIVE_LEVELS}
          width={56}
          height={22}
          color={colors.text}
          remainingColor={colors.outline}
          progress={playback.progress}
        />
      )}
      <PlaybackButton playback={playback} name={voice.name} />
    </>
  )
}

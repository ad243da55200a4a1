import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import type { AudioPlayback } from '../hooks/useAudioPlayback'

type PlaybackButtonProps = {
  playback: AudioPlayback
  /** Names the sound for screen readers. */
  name: string
  isDisabled?: boolean
}

export function PlaybackButton({
  playback,
  name,
  isDisabled,
}: PlaybackButtonProps) {
  const { t } = useTranslation('voices')
  const { isPlaying, isLoading, togglePlayback, player } = playback
  return (
    <View>
      <IconButton
        icon={isPlaying ? Pause : Play}
        isFilled
        label={t(isPlaying ? 'stopSound' : 'playSound', { name })}
        variant={isPlaying ? 'primary' : 'tonal'}
        isLoading={isLoading}
        isDisabled={isDisabled}
        onPress={togglePlayback}
      />
      {player}
    </View>
  )
}

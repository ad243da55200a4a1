import AudioLines from 'lucide-react-native/icons/audio-lines'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import type { TakePlayback } from '../hooks/useTakePlayback'
import type { ScheduledLine } from '../timeline/schedule'

type TakeButtonProps = {
  line: ScheduledLine['line']
  isPending: boolean
  playback: TakePlayback
  /** Opens the form of a line that has no take. */
  onEdit: () => void
}

export function TakeButton({
  line,
  isPending,
  playback,
  onEdit,
}: TakeButtonProps) {
  const { t } = useTranslation('editor')
  if (!line.take) {
    return (
      <IconButton
        variant="tonal"
        icon={AudioLines}
        label={t(isPending ? 'line.pending' : 'line.voiceNew')}
        isLoading={isPending}
        onPress={onEdit}
      />
    )
  }
  const isPlaying = playback.lineId === line.id && !playback.isPaused
  return (
    <IconButton
      isFilled
      variant={isPlaying ? 'primary' : 'tonal'}
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'line.pause' : 'line.play', { text: line.text })}
      onPress={isPlaying ? playback.pause : () => playback.playLine(line)}
    />
  )
}

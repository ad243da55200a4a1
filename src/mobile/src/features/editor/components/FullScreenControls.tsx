import Minimize2 from 'lucide-react-native/icons/minimize-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import type { Playback } from '../hooks/usePlayback'
import { PreviewControls } from './preview/PreviewControls'

type FullScreenControlsProps = {
  playback: Playback
  frameCount: number
  onExit: () => void
}

export function FullScreenControls({
  onExit,
  ...controlProps
}: FullScreenControlsProps) {
  const { t } = useTranslation('editor')
  return (
    <>
      <PreviewControls {...controlProps} />
      <IconButton
        icon={Minimize2}
        variant="scrim"
        label={t('preview.exitFullScreen')}
        onPress={onExit}
        style={styles.exitButton}
      />
    </>
  )
}

const styles = StyleSheet.create({
  exitButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
})

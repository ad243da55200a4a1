import RotateCw from 'lucide-react-native/icons/rotate-cw'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { Clip } from '@/api/generated/model'
import { useCachedMedia } from '@/api/mediaCache'
import { Badge } from '@/components/Badge'
import { darkColors, MIN_TOUCH_SIZE } from '@/components/theme'
import { Touchable } from '@/components/Touchable'

type DownloadStatusProps = {
  /** Undefined for a deleted clip. */
  clip: Clip | undefined
}

/** Shows why `clip` cannot play yet. Renders nothing once it is downloaded. */
export function DownloadStatus({ clip }: DownloadStatusProps) {
  const { t } = useTranslation('editor', { keyPrefix: 'preview' })
  const { uri, hasFailed, retryDownload } = useCachedMedia(clip?.preview_url)

  if (!clip) {
    return <VideoOff aria-hidden size={24} color={darkColors.error} />
  }
  if (uri || !clip.preview_url) {
    return null
  }
  if (!hasFailed) {
    return <Badge tone="scrim" isLoading label={t('downloading')} />
  }
  return (
    <Touchable onPress={retryDownload} style={styles.button}>
      <Badge tone="scrim" icon={RotateCw} label={t('reload')} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
})

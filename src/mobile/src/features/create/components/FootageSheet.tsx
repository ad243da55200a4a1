import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { spacing } from '@/components/theme'
import { ClipLabelField } from '@/features/clips/components/ClipLabelField'
import { useServices } from '@/services/ServicesContext'
import { type FootageItem, keepsOriginalSound } from '../utils/footage'
import { TrimBar, type TrimDrag } from './TrimBar'
import { TrimmedDuration } from './TrimmedDuration'
import { TrimPlayer, type TrimPlayerHandle } from './TrimPlayer'

type FootageSheetProps = {
  item: FootageItem
  isVisible: boolean
  onClose: () => void
}

/** Plays a clip's trimmed range, and shows the frame under a dragged handle. */
export function FootageSheet({ item, isVisible, onClose }: FootageSheetProps) {
  const { t } = useTranslation()
  const { files } = useServices()
  const barWidth = useWindowDimensions().width - 2 * spacing.lg
  const playerRef = useRef<TrimPlayerHandle>(null)
  const playheadMs = useSharedValue(0)
  const [drag, setDrag] = useState<TrimDrag | null>(null)
  const { upload, clip, trim } = item
  const uri = upload?.file
    ? files.getUri(upload.file.path)
    : (clip?.preview_url ?? clip?.original_url)

  function handleDrag(newDrag: TrimDrag | null): void {
    setDrag(newDrag)
    if (newDrag) {
      playerRef.current?.showFrame(newDrag.range[newDrag.edge])
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={item.name}
      trailing={<TrimmedDuration trim={trim} drag={drag} />}
      footer={<Button label={t('done')} onPress={onClose} />}
    >
      {uri ? (
        <TrimPlayer
          ref={playerRef}
          uri={uri}
          aspectRatio={clip && clip.width / clip.height}
          inMs={trim?.inMs ?? 0}
          outMs={item.selection.outMs}
          isMuted={!keepsOriginalSound(item)}
          onProgress={(positionMs) => playheadMs.set(positionMs)}
        />
      ) : null}
      <TrimBar
        item={item}
        width={barWidth}
        playheadMs={playheadMs}
        onDrag={handleDrag}
      />
      <ClipLabelField
        clipId={item.selection.clipId}
        initialLabel={item.label}
      />
    </Sheet>
  )
}

import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSharedValue } from 'react-native-reanimated'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { ClipLabelField } from '@/features/clips/components/ClipLabelField'
import { useServices } from '@/services/ServicesContext'
import { type FootageItem, keepsOriginalSound } from '../utils/footage'
import type { TrimChange } from '../utils/trimRange'
import { TrimControls } from './TrimControls'
import { TrimmedDuration } from './TrimmedDuration'
import { TrimPlayer, type TrimPlayerHandle } from './TrimPlayer'

type FootageSheetProps = {
  item: FootageItem
  isVisible: boolean
  onClose: () => void
}

/** Plays a clip's trimmed range, and shows the frame at an edge that is moved. */
export function FootageSheet({ item, isVisible, onClose }: FootageSheetProps) {
  const { t } = useTranslation()
  const { files } = useServices()
  const playerRef = useRef<TrimPlayerHandle>(null)
  const playheadMs = useSharedValue(0)
  const [drag, setDrag] = useState<TrimChange | null>(null)
  const { upload, clip, trim } = item
  const uri = upload?.file
    ? files.getUri(upload.file.path)
    : (clip?.preview_url ?? clip?.original_url)

  function showEdgeFrame({ range, edge }: TrimChange): void {
    playerRef.current?.showFrame(range[edge])
    playheadMs.set(range[edge])
  }

  function handleDrag(newDrag: TrimChange | null): void {
    setDrag(newDrag)
    if (newDrag) {
      showEdgeFrame(newDrag)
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
      {trim && (
        <TrimControls
          item={item}
          trim={trim}
          playheadMs={playheadMs}
          onDrag={handleDrag}
          onChange={showEdgeFrame}
        />
      )}
      <ClipLabelField
        clipId={item.selection.clipId}
        initialLabel={item.label}
      />
    </Sheet>
  )
}

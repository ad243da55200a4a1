import CircleMinus from 'lucide-react-native/icons/circle-minus'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type LayoutChangeEvent, View } from 'react-native'
import { Banner } from '@/components/Banner'
import { FadeIn } from '@/components/FadeIn'
import { DeleteRecordingSheet } from '@/features/uploads/components/DeleteRecordingSheet'
import { restoreDraftClip } from '../draftClipActions'
import { useClipRemoval } from '../hooks/useClipRemoval'
import type { FootageItem } from '../utils/footage'
import { FootageSheet } from './FootageSheet'
import { FootageTile } from './FootageTile'

type FootageListProps = {
  footage: FootageItem[]
  /** Receives the position in the parent of a tile that was added below others. */
  onTileAdded: (offsetY: number) => void
}

/** The draft's clips. The last removed one leaves an Undo row at its index. */
export function FootageList({ footage, onTileAdded }: FootageListProps) {
  const { t } = useTranslation('create')
  const { removeItem, lastRemoval, sheetProps } = useClipRemoval(footage)
  const [preview, setPreview] = useState({ clipId: '', isVisible: false })
  const clipIds = footage.map(({ selection }) => selection.clipId)
  const [seenClipIds, setSeenClipIds] = useState(clipIds)
  const addedIndex = clipIds.findIndex((id) => !seenClipIds.includes(id))
  const previewedItem = footage.find(
    ({ selection }) => selection.clipId === preview.clipId
  )

  function handleAddedLayout({ nativeEvent }: LayoutChangeEvent): void {
    setSeenClipIds(clipIds)
    if (addedIndex > 0) {
      onTileAdded(nativeEvent.layout.y)
    }
  }

  const rows = footage.map((item, index) => (
    <View
      key={clipIds[index]}
      testID="footage-row"
      onLayout={index === addedIndex ? handleAddedLayout : undefined}
    >
      <FadeIn>
        <FootageTile
          item={item}
          onPreview={() =>
            setPreview({ clipId: clipIds[index], isVisible: true })
          }
          onRemove={() => removeItem(item)}
        />
      </FadeIn>
    </View>
  ))
  if (lastRemoval) {
    const { item, index } = lastRemoval
    const undoRow = (
      <Banner
        key="undo"
        tone="info"
        icon={CircleMinus}
        message={t('footage.removed')}
        action={{
          label: t('footage.undo'),
          onPress: () => restoreDraftClip(item, index),
        }}
      />
    )
    rows.splice(index, 0, undoRow)
  }

  return (
    <>
      {rows}
      {previewedItem && (
        <FootageSheet
          key={preview.clipId}
          item={previewedItem}
          isVisible={preview.isVisible}
          onClose={() => setPreview({ ...preview, isVisible: false })}
        />
      )}
      <DeleteRecordingSheet {...sheetProps} />
    </>
  )
}

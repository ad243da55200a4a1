import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { v4 as createUuid } from 'uuid'
import type { Clip } from '@/api/generated/model'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import { ClipPicker } from '@/features/clips/components/ClipPicker'
import { addDraftMedia } from '../../drafts/editDraft'
import { replaceClip } from '../../edits/segmentEdits'
import { addSegment } from '../../edits/sequenceEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import type { ClipRequest } from '../../hooks/useEditorMode'

const WINDOW_HEIGHT_RATIO = 0.5

type ClipPickerSheetProps = {
  draft: AdDraft
  request: ClipRequest
  /** Receives the segment that was added or changed. */
  onPicked: (segmentId: string) => void
  onClose: () => void
}

export function ClipPickerSheet({
  draft,
  request,
  onPicked,
  onClose,
}: ClipPickerSheetProps) {
  const { t } = useTranslation(['editor', 'common'])
  const window = useWindowDimensions()

  const applyClip = (clip: Clip) => {
    const segmentId = request.kind === 'add' ? createUuid() : request.segmentId
    addDraftMedia(draft.ad, { clips: [clip] })
    draft.applyEdit((timeline) =>
      request.kind === 'add'
        ? addSegment(timeline, request.index, clip, segmentId)
        : replaceClip(timeline, segmentId, clip)
    )
    onPicked(segmentId)
  }

  return (
    <Sheet
      isVisible
      title={t(`clipPicker.${request.kind}`)}
      isScrollable={false}
      isBackdropDimmed={false}
      trailing={
        <Button
          label={t('common:cancel')}
          variant="secondary"
          size="small"
          onPress={onClose}
        />
      }
      onClose={onClose}
    >
      <View style={{ height: window.height * WINDOW_HEIGHT_RATIO }}>
        <ClipPicker
          initialProduct={{
            id: draft.ad.product_id,
            name: draft.ad.product_name,
          }}
          onPressClip={applyClip}
        />
      </View>
    </Sheet>
  )
}

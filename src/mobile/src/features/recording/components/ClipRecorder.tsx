import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/toast'
import { useHardwareBack } from '@/components/useHardwareBack'
import { addRecordedClip } from '@/features/create/draftClipActions'
import { useFootage } from '@/features/create/hooks/useFootage'
import { useRemainingClipCount } from '@/features/create/hooks/useRemainingClipCount'
import type { Recording } from '@/features/uploads/clipUploads'
import { useServices } from '@/services/ServicesContext'
import type { CameraHandle } from '@/services/types'
import { useRecordingSession } from '../hooks/useRecordingSession'
import { useShotList } from '../hooks/useShotList'
import { KeptClipsButton } from './KeptClipsButton'
import { RecordingReview } from './RecordingReview'
import { type CameraSettings, Viewfinder } from './Viewfinder'

/** Records clips one after another and adds the kept ones to the Create draft. */
export function ClipRecorder({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('recording')
  const { files } = useServices()
  const cameraRef = useRef<CameraHandle>(null)
  const [settings, setSettings] = useState<CameraSettings>({
    position: 'back',
    isTorchOn: false,
  })
  const [keptCount, setKeptCount] = useState(0)
  const remainingClipCount = useRemainingClipCount()
  const footage = useFootage()
  const shotList = useShotList(footage.map((item) => item.label))

  async function addRecordingToDraft(recording: Recording): Promise<void> {
    await addRecordedClip(files, { ...recording, label: shotList.clipLabel })
    setKeptCount((count) => count + 1)
    if (remainingClipCount <= 1) {
      showToast(t('lastClipKept'))
      onClose()
    }
  }

  const session = useRecordingSession(cameraRef, addRecordingToDraft)
  const { pendingRecording } = session
  const isRecording = session.recorderState.status !== 'idle'
  useHardwareBack(isRecording, session.stopRecording)

  // The player and the camera are never mounted together: each takes the iOS audio session.
  if (pendingRecording) {
    return (
      <RecordingReview
        recording={pendingRecording}
        label={shotList.clipLabel}
        onKeep={() => void session.keepRecording(pendingRecording)}
        onDiscard={() => void session.discardRecording(pendingRecording)}
      />
    )
  }
  return (
    <Viewfinder
      cameraRef={cameraRef}
      session={session}
      shotList={shotList}
      settings={settings}
      keptClipsButton={
        keptCount > 0 && (
          <KeptClipsButton
            clipCount={keptCount}
            thumbnailUrl={footage.at(-1)?.clip?.thumbnail_url}
            onPress={onClose}
          />
        )
      }
      onChangeSettings={setSettings}
      onFocus={(point) => void cameraRef.current?.focusAt(point)}
      onClose={isRecording ? session.stopRecording : onClose}
    />
  )
}

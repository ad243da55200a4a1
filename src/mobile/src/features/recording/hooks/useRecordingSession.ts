import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { delaySessionExpiry } from '@/api/sendRequest'
import { useConfig } from '@/api/useConfig'
import { showToast } from '@/components/toast'
import type { Recording } from '@/features/uploads/clipUploads'
import { DiskFullError } from '@/services/errors'
import { useServices } from '@/services/ServicesContext'
import type { CameraHandle } from '@/services/types'
import { useOnAppState } from '@/services/useOnAppState'
import { formatSeconds } from '@/utils/formatTime'
import { useVideoRecorder } from './useVideoRecorder'

/** The file's length differs from the timer's by a few frames, and the server measures the file. */
const DURATION_MARGIN_MS = 250

export type RecordingSession = ReturnType<typeof useRecordingSession>

/**
 * Records and holds the result for review. Only `discardRecording` deletes a
 * recording of valid length: a call, backgrounding or leaving the screen keeps it.
 */
export function useRecordingSession(
  cameraRef: RefObject<CameraHandle | null>,
  onKeep: (recording: Recording) => Promise<void>
) {
  const { t } = useTranslation('recording')
  const { files, haptics } = useServices()
  const { limits } = useConfig()
  const recorder = useVideoRecorder(cameraRef)
  const [pendingRecording, setPendingRecording] = useState<Recording | null>(
    null
  )
  const wasInterruptedRef = useRef(false)
  const allowSessionExpiryRef = useRef(() => {})
  const maxDurationMs = limits.clip_max_duration_ms - DURATION_MARGIN_MS

  async function keepRecording(recording: Recording): Promise<void> {
    setPendingRecording(null)
    try {
      await onKeep(recording)
    } catch {
      setPendingRecording(recording)
      showToast(t('errors.keepFailed'), 'error')
    }
    allowSessionExpiryRef.current()
  }

  async function keepAfterInterruption(recording: Recording): Promise<void> {
    showToast(t('keptAfterInterruption'), 'info')
    await keepRecording(recording)
  }

  async function handleRecording(recording: Recording): Promise<void> {
    if (
      recording.durationMs <
      limits.clip_min_duration_ms + DURATION_MARGIN_MS
    ) {
      const duration = formatSeconds(limits.clip_min_duration_ms)
      showToast(t('errors.tooShort', { duration }), 'error')
      await discardRecording(recording)
    } else if (wasInterruptedRef.current) {
      await keepAfterInterruption(recording)
    } else {
      setPendingRecording(recording)
    }
  }

  async function startRecording(): Promise<void> {
    wasInterruptedRef.current = false
    allowSessionExpiryRef.current = delaySessionExpiry()
    haptics.trigger('impact')
    try {
      await handleRecording(await recorder.recordVideo(maxDurationMs))
    } catch (error) {
      allowSessionExpiryRef.current()
      const isDiskFull = error instanceof DiskFullError
      showToast(
        t(isDiskFull ? 'errors.diskFull' : 'errors.recordingFailed'),
        'error'
      )
    }
  }

  async function discardRecording(recording: Recording): Promise<void> {
    setPendingRecording(null)
    allowSessionExpiryRef.current()
    await files.remove(recording.file.path)
  }

  function handleInterruption(): void {
    wasInterruptedRef.current = true
    recorder.stopRecording()
    if (pendingRecording) {
      void keepAfterInterruption(pendingRecording)
    }
  }

  useOnAppState('background', handleInterruption)
  const handleUnmount = useEffectEvent(handleInterruption)
  useEffect(() => () => handleUnmount(), [])

  return {
    recorderState: recorder.state,
    pendingRecording,
    startRecording,
    stopRecording: recorder.stopRecording,
    handleInterruption,
    keepRecording,
    discardRecording,
  }
}

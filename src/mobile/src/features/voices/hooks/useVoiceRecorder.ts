import { useEffect, useRef, useState } from 'react'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useServices } from '@/services/ServicesContext'
import type { AudioRecorderProgress, LocalFile } from '@/services/types'
import { useKeepAwake } from '@/services/useKeepAwake'
import { useOnAppState } from '@/services/useOnAppState'

type RecorderState =
  | { status: 'idle' | 'starting' | 'recording' | 'stopping' | 'failed' }
  | { status: 'recorded'; file: LocalFile }

const NO_PROGRESS = { elapsedMs: 0, levels: [] as number[] }

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>

/** Holds one recording at a time. It stops at `maxDurationMs` or in the background. */
export function useVoiceRecorder(maxDurationMs: number) {
  const { audioRecorder, files } = useServices()
  const microphone = usePermission('microphone')
  const [state, setState] = useState<RecorderState>({ status: 'idle' })
  const [progress, setProgress] = useState(NO_PROGRESS)
  // A tap, the time limit and leaving the app can all ask to stop before a re-render.
  const canStop = useRef(false)
  const isMounted = useRef(false)
  const isRecording = state.status === 'recording'
  const file = state.status === 'recorded' ? state.file : null
  useKeepAwake(isRecording)

  function addProgress({ elapsedMs, level }: AudioRecorderProgress) {
    setProgress(({ levels }) => ({ elapsedMs, levels: [...levels, level] }))
    if (elapsedMs >= maxDurationMs) {
      void stopRecording()
    }
  }

  async function startRecording() {
    setState({ status: 'starting' })
    setProgress(NO_PROGRESS)
    try {
      if (!(await microphone.requestAccess())) {
        setState({ status: 'idle' })
        return
      }
      await audioRecorder.startRecording(addProgress)
      if (!isMounted.current) {
        await audioRecorder.cancelRecording()
        return
      }
      canStop.current = true
      setState({ status: 'recording' })
    } catch {
      setState({ status: 'failed' })
    }
  }

  async function stopRecording() {
    if (!canStop.current) {
      return
    }
    canStop.current = false
    setState({ status: 'stopping' })
    try {
      setState({
        status: 'recorded',
        file: await audioRecorder.stopRecording(),
      })
    } catch {
      setState({ status: 'failed' })
    }
  }

  function discardRecording() {
    setState({ status: 'idle' })
    setProgress(NO_PROGRESS)
  }

  useOnAppState('background', () => void stopRecording())

  useEffect(() => {
    isMounted.current = true
    return () => {
      isMounted.current = false
      void audioRecorder.cancelRecording()
    }
  }, [audioRecorder])

  useEffect(() => {
    if (file) {
      return () => void files.remove(file.path)
    }
  }, [file, files])

  return {
    status: state.status,
    hasRecording: state.status !== 'idle' && state.status !== 'failed',
    file,
    ...progress,
    isMicrophoneDenied: microphone.isDenied,
    startRecording: () => void startRecording(),
    stopRecording: () => void stopRecording(),
    discardRecording,
  }
}

import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import type { Voice } from '@/api/generated/model'
import { uploadFile } from '@/features/uploads/uploadFile'
import { useServices } from '@/services/ServicesContext'
import type { LocalFile } from '@/services/types'
import { updateCachedVoices } from './useVoices'

type SendRecordingOptions = {
  /** Hands the finished upload to the voice. */
  submitUpload: (uploadId: string) => Promise<Voice>
  onSent?: (voice: Voice) => void
}

export type RecordingSender = ReturnType<typeof useSendRecording>

export function useSendRecording({
  submitUpload,
  onSent,
}: SendRecordingOptions) {
  const { files } = useServices()
  const [progress, setProgress] = useState(0)
  const mutation = useMutation({
    mutationFn: async (file: LocalFile) => {
      setProgress(0)
      const uploadId = await uploadFile({
        files,
        ...file,
        kind: 'voice_sample',
        onProgress: ({ sentBytes }) => setProgress(sentBytes / file.sizeBytes),
      })
      return submitUpload(uploadId)
    },
    onSuccess: (voice) => {
      updateCachedVoices((voices) => [
        ...voices.filter(({ id }) => id !== voice.id),
        voice,
      ])
      onSent?.(voice)
    },
  })

  return {
    sendRecording: mutation.mutate,
    isSending: mutation.isPending,
    progress,
    error: mutation.error,
    clearError: mutation.reset,
  }
}

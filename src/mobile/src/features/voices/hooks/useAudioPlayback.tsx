import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useId, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { create } from 'zustand'
import { ApiError } from '@/api/ApiError'
import { useIsOnline } from '@/api/connectivity'
import { getErrorMessage } from '@/api/errorMessages'
import { showToast } from '@/components/toast'
import { useServices } from '@/services/ServicesContext'

// One id for the whole app, so that starting a sound stops the one before.
const useActivePlaybackId = create<string | null>(() => null)

/**
 * Plays the sound at the URI that `loadUri` returns. Render `player`: it exists
 * only during playback, because on iOS a player would block the recorder.
 */
export function useAudioPlayback(loadUri: () => Promise<string> | string) {
  const { t } = useTranslation(['voices', 'common'])
  const { VideoPlayer } = useServices()
  const isOnline = useIsOnline()
  const id = useId()
  const isActive = useActivePlaybackId((activeId) => activeId === id)
  const [uri, setUri] = useState<string | null>(null)
  const [durationMs, setDurationMs] = useState(0)
  const [positionMs, setPositionMs] = useState(0)

  const stopPlayback = useCallback(
    () =>
      useActivePlaybackId.setState((activeId) =>
        activeId === id ? null : activeId
      ),
    [id]
  )
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]))

  function reportFailure(error: unknown) {
    stopPlayback()
    const message = t(isOnline ? 'playbackFailed' : 'common:needsInternet')
    showToast(
      error instanceof ApiError ? getErrorMessage(error) : message,
      'error'
    )
  }

  async function startPlayback() {
    setUri(null)
    setPositionMs(0)
    useActivePlaybackId.setState(id)
    try {
      setUri(await loadUri())
    } catch (error) {
      reportFailure(error)
    }
  }

  const isPlaying = isActive && uri !== null
  return {
    isLoading: isActive && uri === null,
    isPlaying,
    progress: durationMs ? positionMs / durationMs : 0,
    togglePlayback: () => (isActive ? stopPlayback() : void startPlayback()),
    player: isPlaying && (
      <VideoPlayer
        uri={uri}
        isPaused={false}
        onReady={(media) => setDurationMs(media.durationMs)}
        onProgress={setPositionMs}
        onEnd={stopPlayback}
        onError={reportFailure}
      />
    ),
  }
}

export type AudioPlayback = ReturnType<typeof useAudioPlayback>

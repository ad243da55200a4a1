import SwitchCamera from 'lucide-react-native/icons/switch-camera'
import { type ReactNode, type Ref, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { darkColors, MIN_TOUCH_SIZE, spacing } from '@/components/theme'
import { useServices } from '@/services/ServicesContext'
import type {
  CameraCapabilities,
  CameraHandle,
  CameraPosition,
} from '@/services/types'
import { useIsForeground } from '@/services/useIsForeground'
import { useKeepAwake } from '@/services/useKeepAwake'
import type { RecordingSession } from '../hooks/useRecordingSession'
import type { ShotList } from '../hooks/useShotList'
import { CameraUnavailable } from './CameraUnavailable'
import { EdgeShade } from './EdgeShade'
import { FocusArea } from './FocusArea'
import { ShotPrompt } from './ShotPrompt'
import { ShutterButton } from './ShutterButton'
import { ViewfinderHeader } from './ViewfinderHeader'

export type CameraSettings = {
  position: CameraPosition
  isTorchOn: boolean
}

type ViewfinderProps = {
  cameraRef: Ref<CameraHandle>
  session: RecordingSession
  shotList: ShotList
  settings: CameraSettings
  keptClipsButton: ReactNode
  onChangeSettings: (settings: CameraSettings) => void
  onFocus: (point: { x: number; y: number }) => void
  onClose: () => void
}

export function Viewfinder({
  cameraRef,
  session,
  shotList,
  settings: { position, isTorchOn },
  keptClipsButton,
  onChangeSettings,
  onFocus,
  onClose,
}: ViewfinderProps) {
  const { t } = useTranslation(['recording', 'common'])
  const { Camera } = useServices()
  const insets = useSafeAreaInsets()
  const isForeground = useIsForeground()
  const [capabilities, setCapabilities] = useState<CameraCapabilities | null>(
    null
  )
  const [hasFailed, setHasFailed] = useState(false)
  const { status } = session.recorderState
  const isIdle = status === 'idle'
  useKeepAwake(!isIdle)

  function handleCameraError(): void {
    session.handleInterruption()
    setCapabilities(null)
    setHasFailed(true)
  }

  function flipCamera(): void {
    setCapabilities(null)
    onChangeSettings({
      position: position === 'back' ? 'front' : 'back',
      isTorchOn: false,
    })
  }

  if (hasFailed && isIdle) {
    return (
      <CameraUnavailable reason="cameraFailed">
        <Button
          label={t('common:tryAgain')}
          onPress={() => setHasFailed(false)}
        />
      </CameraUnavailable>
    )
  }
  return (
    <View style={styles.screen}>
      <Camera
        ref={cameraRef}
        position={position}
        isActive={isForeground || !isIdle}
        isTorchOn={isTorchOn}
        style={StyleSheet.absoluteFill}
        onReady={setCapabilities}
        onInterruption={session.handleInterruption}
        onError={handleCameraError}
      />
      <EdgeShade />
      <FocusArea onFocus={onFocus} />
      <View
        style={[
          styles.overlay,
          { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <ViewfinderHeader
          capabilities={capabilities}
          recorderState={session.recorderState}
          shotList={shotList}
          isTorchOn={isTorchOn}
          onToggleTorch={() =>
            onChangeSettings({ position, isTorchOn: !isTorchOn })
          }
          onClose={onClose}
        />
        {shotList.isVisible && (
          <ShotPrompt shotList={shotList} canSkip={isIdle} />
        )}
        <View style={styles.controls}>
          <View style={styles.sideControl}>{isIdle && keptClipsButton}</View>
          <ShutterButton
            isRecording={!isIdle}
            isDisabled={!capabilities}
            onPress={
              isIdle
                ? () => void session.startRecording()
                : session.stopRecording
            }
          />
          <View style={styles.sideControl}>
            {isIdle && capabilities?.canFlip && (
              <IconButton
                icon={SwitchCamera}
                label={t('flip')}
                variant="scrim"
                onPress={flipCamera}
              />
            )}
          </View>
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkColors.background },
  overlay: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  sideControl: { width: MIN_TOUCH_SIZE },
})

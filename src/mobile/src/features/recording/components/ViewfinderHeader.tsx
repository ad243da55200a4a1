import ListChecks from 'lucide-react-native/icons/list-checks'
import X from 'lucide-react-native/icons/x'
import Flashlight from 'lucide-react-native/icons/flashlight'
import FlashlightOff from 'lucide-react-native/icons/flashlight-off'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/Badge'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import type { CameraCapabilities } from '@/services/types'
import type { ShotList } from '../hooks/useShotList'
import type { RecorderState } from '../hooks/useVideoRecorder'
import { RecordingTimer } from './RecordingTimer'

type ViewfinderHeaderProps = {
  capabilities: CameraCapabilities | null
  recorderState: RecorderState
  shotList: ShotList
  isTorchOn: boolean
  onToggleTorch: () => void
  onClose: () => void
}

export function ViewfinderHeader({
  capabilities,
  recorderState,
  shotList,
  isTorchOn,
  onToggleTorch,
  onClose,
}: ViewfinderHeaderProps) {
  const { t } = useTranslation(['recording', 'common'])
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.side}>
          <IconButton
            icon={X}
            label={t('common:close')}
            variant="scrim"
            onPress={onClose}
          />
        </View>
        {recorderState.status === 'recording' && (
          <RecordingTimer startTimeMs={recorderState.startTimeMs} />
        )}
        <View style={[styles.side, styles.trailing]}>
          {capabilities && (
            <Badge label={capabilities.resolution} tone="scrim" />
          )}
        </View>
      </View>
      <View style={styles.tools}>
        {capabilities?.hasTorch && (
          <IconButton
            icon={isTorchOn ? Flashlight : FlashlightOff}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            variant={isTorchOn ? 'primary' : 'scrim'}
            onPress={onToggleTorch}
          />
        )}
        {recorderState.status === 'idle' && (
          <IconButton
            icon={ListChecks}
            label={t(shotList.isVisible ? 'shotList.hide' : 'shotList.show')}
            variant="scrim"
            onPress={shotList.toggleVisibility}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flex: 1, gap: spacing.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52 },
  side: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
  tools: { alignSelf: 'flex-end', gap: spacing.sm },
})

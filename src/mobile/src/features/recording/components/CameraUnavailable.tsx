import VideoOff from 'lucide-react-native/icons/video-off'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'

/** `children` holds the way forward. */
export function CameraUnavailable({
  reason,
  children,
}: PropsWithChildren<{ reason: 'denied' | 'cameraFailed' }>) {
  const { t } = useTranslation('recording')
  return (
    <Screen header={<ScreenHeader leading="close" />} footer={children}>
      <EmptyState
        illustration="camera"
        badgeIcon={VideoOff}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      />
    </Screen>
  )
}

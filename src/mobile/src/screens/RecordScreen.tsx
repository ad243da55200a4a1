import { useEffect } from 'react'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { CameraUnavailable } from '@/features/recording/components/CameraUnavailable'
import { ClipRecorder } from '@/features/recording/components/ClipRecorder'
import type { ScreenProps } from '@/navigation/types'

export function RecordScreen({ navigation }: ScreenProps<'Record'>) {
  const { status, isGranted, isDenied, requestAccess } =
    usePermission('recording')

  useEffect(() => {
    if (status === 'undetermined') {
      void requestAccess()
    }
  }, [requestAccess, status])

  if (isDenied) {
    return (
      <CameraUnavailable reason="denied">
        <PermissionBanner permission="recording" />
      </CameraUnavailable>
    )
  }
  if (!isGranted) {
    return <Screen header={<ScreenHeader leading="close" />} />
  }
  return <ClipRecorder onClose={navigation.goBack} />
}

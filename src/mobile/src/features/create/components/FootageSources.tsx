import type { LucideIcon } from 'lucide-react-native'
import History from 'lucide-react-native/icons/history'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { PermissionBanner } from '@/features/permissions/components/PermissionBanner'
import { usePermission } from '@/features/permissions/hooks/usePermission'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmOwnership } from '../draftActions'
import { useDraftStore } from '../draftStore'
import { useRemainingClipCount } from '../hooks/useRemainingClipCount'

/** Record, Import and Reuse, each asking for its permission when it is pressed. */
export function FootageSources() {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  const recordingPermission = usePermission('recording')
  const libraryPermission = usePermission('photoLibrary')
  const isFull = useRemainingClipCount() <= 0
  const hasConfirmedOwnership = useDraftStore(
    (state) => state.hasConfirmedOwnership
  )
  const [isReminderVisible, setIsReminderVisible] = useState(false)

  async function openRecord(): Promise<void> {
    if (await recordingPermission.requestAccess()) {
      navigation.navigate('Record')
    }
  }

  async function openImport(): Promise<void> {
    if (await libraryPermission.requestAccess()) {
      navigation.navigate('ImportClips')
    }
  }

  return (
    <>
      <View style={styles.row}>
        {!recordingPermission.isDenied && (
          <SourceButton
            icon={Video}
            label={t('footage.record')}
            isDisabled={isFull}
            onPress={openRecord}
          />
        )}
        <SourceButton
          icon={Images}
          label={t('footage.import')}
          isDisabled={isFull || libraryPermission.isDenied}
          onPress={
            hasConfirmedOwnership
              ? openImport
              : () => setIsReminderVisible(true)
          }
        />
        <SourceButton
          icon={History}
          label={t('footage.reuse')}
          isDisabled={isFull}
          onPress={() => navigation.navigate('ReuseClips')}
        />
      </View>
      {isFull && <Banner tone="info" message={t('footage.full')} />}
      <PermissionBanner permission="recording" />
      <PermissionBanner permission="photoLibrary" />
      <ConfirmSheet
        isVisible={isReminderVisible}
        title={t('import.ownership.title')}
        message={t('import.ownership.message')}
        confirmLabel={t('import.ownership.confirm')}
        isDestructive={false}
        onConfirm={() => {
          confirmOwnership()
          setIsReminderVisible(false)
          void openImport()
        }}
        onClose={() => setIsReminderVisible(false)}
      />
    </>
  )
}

type SourceButtonProps = {
  icon: LucideIcon
  label: string
  isDisabled: boolean
  onPress: () => void
}

function SourceButton({
  icon: Icon,
  label,
  isDisabled,
  onPress,
}: SourceButtonProps) {
  const colors = useColors()
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Card style={styles.card}>
        <Icon size={22} color={colors.text} />
        <AppText variant="secondaryStrong">{label}</AppText>
      </Card>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  disabled: { opacity: 0.45 },
  card: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 0 },
})

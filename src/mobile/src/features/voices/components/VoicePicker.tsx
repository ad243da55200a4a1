import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Mic from 'lucide-react-native/icons/mic'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import type { Voice } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { Sheet } from '@/components/Sheet'
import { Skeleton } from '@/components/Skeleton'
import { radius, spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useVoices } from '../hooks/useVoices'
import { VoiceLabel } from './VoiceLabel'
import { VoiceList } from './VoiceList'
import { VoicePreviewButton } from './VoicePreviewButton'

type VoicePickerProps = {
  /** A ready voice, or null while the voices load. */
  voiceId: string | null
  onChange: (voice: Voice) => void
}

/** Shows the chosen voice with its preview, and opens a sheet to choose another. */
export function VoicePicker({ voiceId, onChange }: VoicePickerProps) {
  const { t } = useTranslation(['voices', 'common'])
  const navigation = useAppNavigation()
  const { prices } = useConfig()
  const isOnline = useIsOnline()
  const { data: voices, isError, refetch } = useVoices()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const voice = voices?.find(({ id }) => id === voiceId)

  if (!voice) {
    return isError || !isOnline ? (
      <Banner
        message={t('picker.loadFailed')}
        action={{ label: t('common:tryAgain'), onPress: refetch }}
      />
    ) : (
      <Skeleton style={styles.skeleton} />
    )
  }

  const hasClone = voices?.some(
    ({ kind, status }) => kind === 'clone' && status === 'ready'
  )
  const cloneDetail = t('picker.cloneDetail', {
    count: prices.cloned_voice_credits,
  })
  const studioDetail = voice.description
    ? t('picker.studioDetail', { description: voice.description })
    : t('picker.studio')

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => setIsSheetVisible(true)} style={styles.label}>
        <VoiceLabel
          voice={voice}
          detail={voice.kind === 'clone' ? cloneDetail : studioDetail}
        />
      </Touchable>
      <VoicePreviewButton key={voice.id} voice={voice} />
      <IconButton
        icon={ChevronRight}
        label={t('picker.change')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('picker.title')}
        footer={
          <Button
            label={t(hasClone ? 'createAnother' : 'createMyVoice')}
            icon={Mic}
            variant="secondary"
            onPress={() => {
              setIsSheetVisible(false)
              navigation.navigate('CreateVoice')
            }}
          />
        }
      >
        <VoiceList
          selectedVoiceId={voice.id}
          cloneDetail={cloneDetail}
          onSelect={(selectedVoice) => {
            setIsSheetVisible(false)
            onChange(selectedVoice)
          }}
        />
      </Sheet>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  label: { flex: 1, flexDirection: 'row', marginRight: spacing.xs },
  skeleton: { height: 70, borderRadius: radius.card },
})

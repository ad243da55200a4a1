import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Mic from 'lucide-react-native/icons/mic'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDeleteVoice } from '@/api/generated/endpoints'
import type { Voice } from '@/api/generated/model'
import { useConfig } from '@/api/useConfig'
import { Button } from '@/components/Button'
import { ConfirmSheet } from '@/components/ConfirmSheet'
import { IconButton } from '@/components/IconButton'
import { SectionHeader } from '@/components/SectionHeader'
import { showToast } from '@/components/toast'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { updateCachedVoices } from '../hooks/useVoices'
import { getCloneStep } from '../utils/cloneStep'
import { VoiceLabel } from './VoiceLabel'
import { VoicePreviewButton } from './VoicePreviewButton'
import { VoiceRows } from './VoiceRows'

/** The user's clones in every state, with deletion. */
export function CloneSection({ clones }: { clones: Voice[] }) {
  const { t } = useTranslation('voices')
  const navigation = useAppNavigation()
  const [voiceToDelete, setVoiceToDelete] = useState(clones[0])
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const deletion = useDeleteVoice({
    mutation: {
      onSuccess: (_, { voiceId }) => {
        setIsSheetVisible(false)
        updateCachedVoices((voices) =>
          voices.filter(({ id }) => id !== voiceId)
        )
        showToast(t('deletion.done'))
      },
    },
  })

  function requestDeletion(voice: Voice) {
    deletion.reset()
    setVoiceToDelete(voice)
    setIsSheetVisible(true)
  }

  return (
    <>
      <SectionHeader title={t('clonesTitle', { count: clones.length })} />
      <VoiceRows
        voices={clones}
        renderRow={(voice) => (
          <CloneRow voice={voice} onDelete={() => requestDeletion(voice)} />
        )}
      />
      {clones.every((voice) => voice.status === 'ready') && (
        <Button
          requiresNetwork
          label={t('createAnother')}
          icon={Mic}
          variant="secondary"
          onPress={() => navigation.navigate('CreateVoice')}
        />
      )}
      <ConfirmSheet
        isVisible={isSheetVisible}
        title={t('deletion.title', { name: voiceToDelete.name })}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={() => deletion.mutate({ voiceId: voiceToDelete.id })}
        onClose={() => setIsSheetVisible(false)}
        isLoading={deletion.isPending}
        error={deletion.error}
        requiresNetwork
      />
    </>
  )
}

function CloneRow({ voice, onDelete }: { voice: Voice; onDelete: () => void }) {
  const { t } = useTranslation('voices')
  const navigation = useAppNavigation()
  const { prices } = useConfig()
  const hasFailed = voice.status === 'failed'
  const detail = t(
    `cloneStatus.${hasFailed ? 'failed' : getCloneStep(voice)}`,
    {
      credits: prices.cloned_voice_credits,
    }
  )

  return (
    <>
      <VoiceLabel
        voice={voice}
        detail={detail}
        detailColor={hasFailed ? 'error' : undefined}
      />
      <IconButton
        icon={Trash}
        label={t('deletion.label', { name: voice.name })}
        onPress={onDelete}
      />
      {voice.status === 'ready' ? (
        <VoicePreviewButton voice={voice} />
      ) : (
        <IconButton
          icon={ChevronRight}
          variant={voice.status === 'processing' ? 'tonal' : 'primary'}
          label={t('finishClone', { name: voice.name })}
          onPress={() => navigation.navigate('CreateVoice')}
        />
      )}
    </>
  )
}

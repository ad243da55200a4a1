import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useConfig } from '@/api/useConfig'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { SwitchRow } from '@/components/SwitchRow'
import { VoiceList } from '@/features/voices/components/VoiceList'
import { requestVoiceChange } from '../../drafts/speechRequestStore'
import type { AdDraft } from '../../hooks/useAdDraft'
import { countMissingTakes } from '../../timeline/takes'
import { PricedButton } from '../PricedButton'
import { ToolSheet } from './ToolSheet'

type VoiceSheetProps = { draft: AdDraft; onClose: () => void }

export function VoiceSheet({ draft, onClose }: VoiceSheetProps) {
  const { t } = useTranslation(['editor', 'common'])
  const { prices } = useConfig()
  const { timeline } = draft
  const [selectedVoiceId, setSelectedVoiceId] = useState<string | null>(null)
  const voiceId = selectedVoiceId ?? timeline.voice_id
  const takeCount = countMissingTakes(
    { ...timeline, voice_id: voiceId },
    draft.takes
  )

  const isOtherVoice = voiceId !== timeline.voice_id

  const changeVoice = () => {
    requestVoiceChange(draft.ad, voiceId)
    onClose()
  }

  return (
    <ToolSheet
      title={t('tools.voice')}
      onClose={onClose}
      trailing={
        isOtherVoice ? (
          <Button
            label={t('common:cancel')}
            variant="secondary"
            size="small"
            onPress={onClose}
          />
        ) : undefined
      }
      footer={
        isOtherVoice ? (
          <PricedButton
            label={t('voice.change')}
            creditAmount={takeCount * prices.revoice_credits}
            onPress={changeVoice}
          />
        ) : (
          draft.isVoiceDeleted && <Banner message={t('line.voiceDeleted')} />
        )
      }
    >
      <SwitchRow
        icon={VolumeX}
        label={t('voice.mute')}
        description={t('voice.muteDescription')}
        value={timeline.is_voiceover_muted}
        onChange={(isMuted) =>
          draft.applyEdit((current) => ({
            ...current,
            is_voiceover_muted: isMuted,
          }))
        }
      />
      <VoiceList
        selectedVoiceId={voiceId}
        onSelect={(voice) => setSelectedVoiceId(voice.id)}
      />
    </ToolSheet>
  )
}

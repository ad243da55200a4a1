import Speech from 'lucide-react-native/icons/speech'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/SwitchRow'
import { updateDraftClip } from '../draftClipActions'
import { type FootageItem, keepsOriginalSound } from '../utils/footage'

export function SoundSwitches({ item }: { item: FootageItem }) {
  const { t } = useTranslation('create')
  const { clipId, isTalking } = item.selection
  const isSilent = item.clip?.has_audio === false
  const keepsSound = keepsOriginalSound(item)
  return (
    <>
      <SwitchRow
        icon={keepsSound ? Volume2 : VolumeX}
        label={t(isSilent ? 'footage.noSound' : 'footage.keepSound')}
        labelVariant="secondary"
        value={keepsSound}
        isDisabled={isSilent}
        onChange={(value) =>
          updateDraftClip(clipId, { keepOriginalSound: value })
        }
      />
      {keepsSound && (
        <SwitchRow
          icon={Speech}
          label={t('footage.isTalking')}
          labelVariant="secondary"
          description={isTalking ? t('footage.isTalkingHint') : undefined}
          value={isTalking}
          onChange={(value) => updateDraftClip(clipId, { isTalking: value })}
        />
      )}
    </>
  )
}

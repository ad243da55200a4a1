import Speech from 'lucide-react-native/icons/speech'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/SwitchRow'
import type { SegmentToolProps } from './types'

export function SoundTool({ segment, clip, onChange }: SegmentToolProps) {
  const { t } = useTranslation('editor')
  const hasAudio = clip?.has_audio ?? false
  const isAudible = hasAudio && segment.keep_original_sound
  return (
    <>
      <SwitchRow
        icon={Volume2}
        label={t('sound.keep')}
        description={t(hasAudio ? 'sound.keepDescription' : 'sound.silentClip')}
        value={isAudible}
        isDisabled={!hasAudio}
        onChange={(isOn) =>
          onChange({ keep_original_sound: isOn, is_talking: false })
        }
      />
      <SwitchRow
        icon={Speech}
        label={t('sound.talking')}
        description={t('sound.talkingDescription')}
        value={isAudible && segment.is_talking}
        isDisabled={!isAudible}
        onChange={(isOn) => onChange({ is_talking: isOn })}
      />
    </>
  )
}

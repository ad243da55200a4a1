import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { Card } from '@/components/Card'
import { QueryFallback } from '@/components/QueryFallback'
import { spacing } from '@/components/theme'
import { Touchable } from '@/components/Touchable'
import { useColors } from '@/components/useColors'
import { useReadyVoices, useVoices } from '../hooks/useVoices'
import { VoiceLabel } from './VoiceLabel'
import { VoiceListSkeleton } from './VoiceListSkeleton'
import { VoicePreviewButton } from './VoicePreviewButton'

type VoiceListProps = {
  selectedVoiceId: string | null
  onSelect: (voice: Voice) => void
  /** Replaces "Your voice" under a clone's name, to add its price. */
  cloneDetail?: string
}

/** A radio group of the studio voices and ready clones, each with its preview. */
export function VoiceList({
  selectedVoiceId,
  onSelect,
  cloneDetail,
}: VoiceListProps) {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const query = useVoices()
  const voices = useReadyVoices()
  if (!voices) {
    return <QueryFallback query={query} skeleton={<VoiceListSkeleton />} />
  }

  return (
    <View role="radiogroup" aria-label={t('picker.title')} style={styles.list}>
      {voices.map((voice) => {
        const isSelected = voice.id === selectedVoiceId
        const detail =
          voice.kind === 'clone'
            ? (cloneDetail ?? t('yourVoice'))
            : voice.description
        return (
          <Card key={voice.id} isSelected={isSelected} style={styles.row}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(voice)}
              style={[styles.row, styles.option]}
            >
              <VoiceLabel voice={voice} detail={detail} />
              {isSelected && <Check size={20} color={colors.primary} />}
            </Touchable>
            <VoicePreviewButton voice={voice} />
          </Card>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingVertical: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  option: { flex: 1 },
})

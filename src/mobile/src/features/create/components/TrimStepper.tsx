import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { formatSeconds } from '@/utils/formatTime'
import {
  moveTrimEdge,
  type TrimBounds,
  type TrimChange,
  type TrimEdge,
  type TrimRange,
} from '../utils/trimRange'

const STEP_MS = 100

type TrimStepperProps = {
  edge: TrimEdge
  trim: TrimRange & TrimBounds
  onChange: (change: TrimChange) => void
}

export function TrimStepper({ edge, trim, onChange }: TrimStepperProps) {
  const { t } = useTranslation('create')
  const backgroundColor = useColors().surfaceVariant
  const earlierRange = moveTrimEdge(trim, edge, trim[edge] - STEP_MS, trim)
  const laterRange = moveTrimEdge(trim, edge, trim[edge] + STEP_MS, trim)
  const edgeName = t(`footage.trim.edges.${edge}`)

  return (
    <View style={[styles.stepper, { backgroundColor }]}>
      <IconButton
        icon={Minus}
        variant="tonal"
        label={t('footage.trim.earlier', { edgeName })}
        isDisabled={earlierRange[edge] === trim[edge]}
        onPress={() => onChange({ range: earlierRange, edge })}
      />
      <View style={styles.value}>
        <AppText
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {edgeName}
        </AppText>
        <AppText
          variant="secondaryStrong"
          isTabular
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        >
          {formatSeconds(trim[edge])}
        </AppText>
      </View>
      <IconButton
        icon={Plus}
        variant="tonal"
        label={t('footage.trim.later', { edgeName })}
        isDisabled={laterRange[edge] === trim[edge]}
        onPress={() => onChange({ range: laterRange, edge })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.input,
  },
  // Overlaps the buttons' padding, so that "179.9 s" fits a narrow phone.
  value: {
    flex: 1,
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    zIndex: 1,
    pointerEvents: 'none',
  },
})

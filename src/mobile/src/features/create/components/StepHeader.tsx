import { useIsFocused } from '@react-navigation/native'
import { type ComponentProps, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ScreenHeader } from '@/components/ScreenHeader'
import { MAX_CONTROL_FONT_SCALE, radius, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { updateDraft } from '../draftActions'
import { CREATE_STEPS, type CreateStep } from '../draftStore'

type StepHeaderProps = ComponentProps<typeof ScreenHeader> & {
  step: CreateStep
}

/** Shows the progress through the steps, and stores `step` while it is focused. */
export function StepHeader({ step, ...headerProps }: StepHeaderProps) {
  const { t } = useTranslation('create')
  const colors = useColors()
  const isFocused = useIsFocused()
  const stepIndex = CREATE_STEPS.indexOf(step)

  useEffect(() => {
    if (isFocused) {
      updateDraft({ step })
    }
  }, [isFocused, step])

  return (
    <View>
      <ScreenHeader title={t('title')} {...headerProps} />
      <View
        accessible
        role="img"
        aria-label={t('stepLabel', {
          stepNumber: stepIndex + 1,
          stepCount: CREATE_STEPS.length,
          name: t(`steps.${step}`),
        })}
        style={styles.steps}
      >
        {CREATE_STEPS.map((name, index) => {
          const backgroundColor =
            index <= stepIndex ? colors.primary : colors.border
          return (
            <View key={name} style={styles.step}>
              <View style={[styles.bar, { backgroundColor }]} />
              <AppText
                variant="label"
                color={index === stepIndex ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {t(`steps.${name}`)}
              </AppText>
            </View>
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  step: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: radius.pill },
})

import CircleCheck from 'lucide-react-native/icons/circle-check'
import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { fonts, spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import { getPassagePosition } from '../utils/passage'
import { ScrollFade } from './ScrollFade'

type PassagePrompterProps = {
  elapsedMs: number
  isRecorded: boolean
  /** Replaces the instruction above the passage. */
  advice: ReactNode
}

/** The passage, which scrolls at a reading pace until the user scrolls it. */
export function PassagePrompter({
  elapsedMs,
  isRecorded,
  advice,
}: PassagePrompterProps) {
  const { t } = useTranslation('voices')
  const colors = useColors()
  const passage = useConfig().enrolment_passage
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const isScrolledByUser = useRef(false)
  const [contentHeight, setContentHeight] = useState(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const { readText, currentText, unreadText } = getPassagePosition(
    passage,
    elapsedMs
  )
  const hasStarted = elapsedMs > 0
  const sentenceCenter =
    (readText.length + currentText.length / 2) / passage.length
  const scrollOffset = Math.max(
    0,
    contentHeight * sentenceCenter - viewportHeight / 2
  )

  useEffect(() => {
    isScrolledByUser.current = false
  }, [hasStarted])

  useEffect(() => {
    if (!isScrolledByUser.current) {
      scrollRef.current?.scrollTo({
        y: hasStarted ? scrollOffset : 0,
        animated: hasStarted && !isMotionReduced,
      })
    }
  }, [scrollOffset, hasStarted, isMotionReduced])

  return (
    <View style={styles.container}>
      {advice ?? (
        <View style={styles.instruction}>
          <CircleCheck size={16} color={colors.accent} />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.fill}
          >
            {t(isRecorded ? 'review.instruction' : 'passage.instruction')}
          </AppText>
        </View>
      )}
      <View style={styles.fill}>
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          ref={scrollRef}
          focusable
          onLayout={({ nativeEvent }) =>
            setViewportHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={(_, height) => setContentHeight(height)}
          onScrollBeginDrag={() => {
            isScrolledByUser.current = true
          }}
        >
          <AppText color="textSecondary" style={styles.passage}>
            {readText}
            <AppText style={styles.passage}>{currentText}</AppText>
            {unreadText}
          </AppText>
        </ScrollView>
        <ScrollFade />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  scrollContent: { paddingTop: spacing.md, paddingBottom: 48 },
  passage: {
    fontFamily: fonts.semiBold,
    fontSize: 24,
    lineHeight: 35,
    letterSpacing: -0.3,
  },
})

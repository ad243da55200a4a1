import Mic from 'lucide-react-native/icons/mic'
import { StyleSheet, View } from 'react-native'
import type { Voice } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { Spinner } from '@/components/Spinner'
import {
  type ColorName,
  MIN_TOUCH_SIZE,
  pastels,
  radius,
  spacing,
} from '@/components/theme'
import { useColors } from '@/components/useColors'
import { useVoices } from '../hooks/useVoices'

const STUDIO_FILLS = Object.values(pastels)

type VoiceLabelProps = { voice: Voice; detail: string; detailColor?: ColorName }

/** A voice's avatar, name and one line of detail. It fills the rest of its row. */
export function VoiceLabel({
  voice,
  detail,
  detailColor = 'textSecondary',
}: VoiceLabelProps) {
  const colors = useColors()
  const index = useVoices().data?.findIndex(({ id }) => id === voice.id) ?? 0
  const backgroundColor =
    voice.kind === 'clone'
      ? colors.accent
      : STUDIO_FILLS.at(index % STUDIO_FILLS.length)

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
        <AvatarSymbol voice={voice} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {voice.name}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={detailColor}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </View>
  )
}

function AvatarSymbol({ voice }: { voice: Voice }) {
  const colors = useColors()
  if (voice.status === 'processing') {
    return <Spinner size={20} color="onAccent" />
  }
  if (voice.kind === 'clone') {
    return <Mic size={20} color={colors.onAccent} />
  }
  return (
    <AppText variant="bodyStrong" color="onAccent" allowFontScaling={false}>
      {voice.name.charAt(0)}
    </AppText>
  )
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  text: { flex: 1 },
})

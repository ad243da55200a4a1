import type { LucideIcon } from 'lucide-react-native'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Captions from 'lucide-react-native/icons/captions'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import Gauge from 'lucide-react-native/icons/gauge'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import Replace from 'lucide-react-native/icons/replace'
import Scan from 'lucide-react-native/icons/scan'
import Scissors from 'lucide-react-native/icons/scissors'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Type from 'lucide-react-native/icons/type'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import type { ToolbarCommandName } from '../hooks/useToolbarCommands'
import { ToolButton } from './ToolButton'

export const TOOLBAR_HEIGHT = 64

const ICONS: Record<ToolbarCommandName, LucideIcon> = {
  select: Scissors,
  addClip: SquarePlus,
  subtitles: Captions,
  voice: AudioLines,
  addLine: MessageSquarePlus,
  split: Scissors,
  speed: Gauge,
  motion: Scan,
  text: Type,
  sound: Volume2,
  replace: Replace,
  delete: Trash2,
}

const AD_COMMANDS: ToolbarCommandName[] = [
  'select',
  'addClip',
  'text',
  'subtitles',
  'voice',
  'addLine',
]
const SEGMENT_COMMANDS: ToolbarCommandName[] = [
  'split',
  'speed',
  'motion',
  'text',
  'sound',
  'replace',
  'delete',
]

type ToolbarProps = {
  isSegmentSelected: boolean
  onCommand: (name: ToolbarCommandName) => void
  onDeselect: () => void
}

export function Toolbar({
  isSegmentSelected,
  onCommand,
  onDeselect,
}: ToolbarProps) {
  const { t } = useTranslation('editor')
  const commandNames = isSegmentSelected ? SEGMENT_COMMANDS : AD_COMMANDS
  return (
    <View role="toolbar" style={styles.toolbar}>
      {isSegmentSelected && (
        <IconButton
          icon={ChevronLeft}
          variant="tonal"
          label={t('tools.deselect')}
          onPress={onDeselect}
          style={styles.backButton}
        />
      )}
      <ScrollView
        key={commandNames[0]}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.buttons}
      >
        {commandNames.map((name) => (
          <ToolButton
            key={name}
            icon={ICONS[name]}
            label={t(`tools.${name}`)}
            onPress={() => onCommand(name)}
          />
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  backButton: { marginLeft: spacing.sm },
  buttons: { flexGrow: 1, height: TOOLBAR_HEIGHT },
})

import Ban from 'lucide-react-native/icons/ban'
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal'
import ScanSearch from 'lucide-react-native/icons/scan-search'
import Sparkles from 'lucide-react-native/icons/sparkles'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MotionPreset } from '@/api/generated/model'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/components/theme'
import { useColors } from '@/components/useColors'
import {
  buildAiZoomSettings,
  buildFollowSettings,
  isClipCropped,
} from '../../edits/focusSettings'
import { OptionTile } from './OptionTile'
import { Slider } from './Slider'
import type { SegmentToolProps } from './types'

const PRESET_ICONS = {
  none: Ban,
  slowZoomIn: ZoomIn,
  zoomOut: ZoomOut,
  pan: MoveHorizontal,
}

export function MotionTool({
  draft,
  segment,
  clip,
  onChange,
  onReplay,
}: SegmentToolProps) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const { limits } = draft.context
  const hasFocus = segment.focus_x !== null

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('motion.preset')}
        style={styles.row}
      >
        {Object.values(MotionPreset).map((preset) => {
          const Icon = PRESET_ICONS[preset]
          const isSelected = preset === segment.motion_preset
          const selectPreset = () => {
            onChange({ motion_preset: preset })
            onReplay()
          }
          return (
            <OptionTile
              key={preset}
              label={t(`motion.presets.${preset}`)}
              height={48}
              isSelected={isSelected}
              onPress={selectPreset}
            >
              <Icon
                size={22}
                color={isSelected ? colors.primary : colors.text}
              />
            </OptionTile>
          )
        })}
      </View>
      <View>
        <Slider
          label={t('motion.zoom')}
          value={segment.zoom}
          min={limits.min_zoom}
          max={limits.max_zoom}
          formatValue={(value) => t('multiplier', { value })}
          onChange={(zoom, mergeKey) => onChange({ zoom }, mergeKey)}
        />
        <SwitchRow
          icon={Sparkles}
          label={t('motion.aiZoom')}
          description={t(hasFocus ? 'motion.aiZoomOn' : 'motion.aiZoomOff')}
          value={hasFocus}
          onChange={(isOn) =>
            onChange(buildAiZoomSettings(segment, clip, isOn))
          }
        />
        {clip && isClipCropped(clip) && (
          <SwitchRow
            icon={ScanSearch}
            label={t('motion.follow')}
            description={t('motion.followDescription')}
            value={segment.follow_product}
            onChange={(isOn) => onChange(buildFollowSettings(clip, isOn))}
          />
        )}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
})

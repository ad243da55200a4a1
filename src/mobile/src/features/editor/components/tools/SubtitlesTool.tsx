import Ban from 'lucide-react-native/icons/ban'
import { useTranslation } from 'react-i18next'
import type { TextStyleName } from '@/api/generated/model'
import { AppText } from '@/components/AppText'
import { useColors } from '@/components/useColors'
import type { AdDraft } from '../../hooks/useAdDraft'
import { OptionTile } from './OptionTile'
import { TextStylePicker } from './TextStylePicker'

const TILE_HEIGHT = 104

export function SubtitlesTool({ draft }: { draft: AdDraft }) {
  const { t } = useTranslation('editor')
  const colors = useColors()
  const { subtitle_style: currentStyle, segments } = draft.timeline
  const changeStyle = (styleName: TextStyleName | null) =>
    draft.applyEdit((timeline) => ({ ...timeline, subtitle_style: styleName }))

  return (
    <>
      <TextStylePicker
        value={currentStyle}
        onChange={changeStyle}
        backgroundClip={draft.context.clips[segments[0].clip_id]}
        tileHeight={TILE_HEIGHT}
        highlightedWordIndex={1}
      >
        <OptionTile
          label={t('subtitles.none')}
          height={TILE_HEIGHT}
          isSelected={currentStyle === null}
          onPress={() => changeStyle(null)}
        >
          <Ban size={22} color={colors.text} />
        </OptionTile>
      </TextStylePicker>
      <AppText variant="secondary" color="textSecondary">
        {t('subtitles.description')}
      </AppText>
    </>
  )
}

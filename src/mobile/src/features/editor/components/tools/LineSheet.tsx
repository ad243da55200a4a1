import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { spacing } from '@/components/theme'
import type { LineInput } from '../../edits/lineEdits'
import { removeLineAndOverlays } from '../../edits/overlayEdits'
import type { AdDraft } from '../../hooks/useAdDraft'
import { type LineTarget, useLineForm } from '../../hooks/useLineForm'
import { LineField } from '../LineField'
import { LineFormActions } from '../LineFormActions'
import { ToolSheet } from './ToolSheet'

type LineSheetProps = {
  draft: AdDraft
  target: LineTarget
  onRevoice: (line: LineInput) => void
  onChangeVoice: () => void
  onClose: () => void
}

export function LineSheet({
  draft,
  target,
  onRevoice,
  onChangeVoice,
  onClose,
}: LineSheetProps) {
  const { t } = useTranslation(['editor', 'common'])
  const isOnline = useIsOnline()
  const form = useLineForm(draft, target, { onRevoice, onClose })
  const lineId = target.id
  const removeButton = lineId !== undefined && (
    <IconButton
      icon={Trash2}
      variant="tonal"
      label={t('line.remove')}
      onPress={() => {
        draft.applyEdit((timeline) => removeLineAndOverlays(timeline, lineId))
        form.cancel()
      }}
    />
  )

  const sheetProps = {
    title: t(lineId ? 'line.title' : 'line.add'),
    trailing: removeButton,
    onClose,
  }

  if (draft.isVoiceDeleted) {
    return (
      <ToolSheet
        {...sheetProps}
        footer={
          <View style={styles.buttons}>
            <Button
              label={t('common:cancel')}
              variant="secondary"
              size="small"
              onPress={onClose}
            />
            <Button
              label={t('voice.change')}
              size="small"
              onPress={onChangeVoice}
            />
          </View>
        }
      >
        {lineId ? <AppText variant="bodyMedium">{target.text}</AppText> : null}
        <Banner message={t('line.voiceDeleted')} />
      </ToolSheet>
    )
  }
  return (
    <ToolSheet {...sheetProps} footer={<LineFormActions form={form} />}>
      <LineField
        form={form}
        hint={t(isOnline ? 'line.spokenBy' : 'line.spokenAtRender', {
          voice: draft.ad.voice.name,
        })}
      />
    </ToolSheet>
  )
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
})

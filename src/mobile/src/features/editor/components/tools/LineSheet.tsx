import Trash2 from 'lucide-react-native/icons/trash-2'
import { useTranslation } from 'react-i18next'
import { useIsOnline } from '@/api/connectivity'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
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

  return (
    <ToolSheet
      title={t(lineId ? 'line.title' : 'line.add')}
      trailing={removeButton}
      onClose={onClose}
      footer={
        draft.isVoiceDeleted ? (
          <Button
            label={t('common:close')}
            variant="secondary"
            size="small"
            onPress={onClose}
          />
        ) : (
          <LineFormActions form={form} />
        )
      }
    >
      {draft.isVoiceDeleted ? (
        <>
          <AppText variant="bodyMedium">{target.text}</AppText>
          <Banner
            message={t('line.voiceDeleted')}
            action={{ label: t('voice.change'), onPress: onChangeVoice }}
          />
        </>
      ) : (
        <LineField
          form={form}
          hint={t(isOnline ? 'line.spokenBy' : 'line.spokenAtRender', {
            voice: draft.ad.voice.name,
          })}
        />
      )}
    </ToolSheet>
  )
}

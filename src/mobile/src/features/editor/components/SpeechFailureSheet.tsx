import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { getErrorCodeMessage } from '@/api/errorMessages'
import { useConfig } from '@/api/useConfig'
import { AppText } from '@/components/AppText'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Sheet } from '@/components/Sheet'
import {
  removeSpeechRequest,
  requestRevoice,
  requestVoiceChange,
} from '../drafts/speechRequestStore'
import type { AdDraft } from '../hooks/useAdDraft'
import { countMissingTakes } from '../timeline/takes'
import { PricedButton } from './PricedButton'

export function SpeechFailureSheet({ draft }: { draft: AdDraft }) {
  const { t } = useTranslation(['editor', 'common'])
  const { prices } = useConfig()
  const isFocused = useIsFocused()
  const request = draft.failedSpeechRequest
  if (!isFocused || !request?.errorCode) {
    return null
  }

  const { change } = request
  const takeCount =
    change.kind === 'line'
      ? 1
      : countMissingTakes(
          { ...draft.timeline, voice_id: change.voiceId },
          draft.takes
        )
  const closeSheet = () => removeSpeechRequest(request.id)
  const retryRequest = () => {
    closeSheet()
    if (change.kind === 'line') {
      requestRevoice(draft.ad, change.line)
    } else {
      requestVoiceChange(draft.ad, change.voiceId)
    }
  }

  return (
    <Sheet
      isVisible
      title={t(`speechFailure.${change.kind}.title`)}
      onClose={closeSheet}
      footer={
        <>
          <PricedButton
            label={t('common:tryAgain')}
            creditAmount={takeCount * prices.revoice_credits}
            onPress={retryRequest}
          />
          <Button
            label={t('common:close')}
            variant="secondary"
            onPress={closeSheet}
          />
        </>
      }
    >
      {change.kind === 'line' && (
        <AppText selectable variant="bodyMedium">
          {t('speechFailure.line.quote', { text: change.line.text })}
        </AppText>
      )}
      <AppText color="textSecondary">
        {t(`speechFailure.${change.kind}.message`)}
      </AppText>
      <Banner
        tone="error"
        message={getErrorCodeMessage(request.errorCode)}
        errorCode={request.errorCode}
      />
    </Sheet>
  )
}

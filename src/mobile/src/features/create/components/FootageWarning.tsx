import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatSeconds } from '@/utils/formatTime'
import { updateOptions } from '../draftActions'
import { useDraftOptions } from '../draftStore'
import type { FootageIssue } from '../utils/checkFootage'

export function FootageWarning({ issue }: { issue: FootageIssue }) {
  const { t } = useTranslation('create')
  const navigation = useAppNavigation()
  const seconds = useDraftOptions().targetLengthSec
  const openFootage = () => navigation.popTo('CreateFootage')

  switch (issue.type) {
    case 'unusable':
      return (
        <Banner
          tone="error"
          message={t('warnings.unusableClips')}
          action={{ label: t('warnings.fixClips'), onPress: openFootage }}
        />
      )
    case 'talkingTooLong': {
      const { fittingLengthSec: targetLengthSec } = issue
      return (
        <Banner
          tone="error"
          message={t('warnings.talking', {
            seconds,
            duration: formatSeconds(issue.durationMs),
            maxDuration: formatSeconds(issue.maxDurationMs),
          })}
          action={
            targetLengthSec
              ? {
                  label: t('warnings.useLength', { seconds: targetLengthSec }),
                  onPress: () => updateOptions({ targetLengthSec }),
                }
              : { label: t('warnings.trimClips'), onPress: openFootage }
          }
        />
      )
    }
    case 'short':
      return (
        <Banner
          message={t('warnings.shortFootage', {
            seconds,
            duration: formatSeconds(issue.durationMs),
          })}
          action={{ label: t('warnings.addClips'), onPress: openFootage }}
        />
      )
  }
}

import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/AppText'
import { formatSeconds } from '@/utils/formatTime'
import type { FootageItem } from '../utils/footage'
import type { TrimChange } from '../utils/trimRange'

type TrimmedDurationProps = {
  trim: FootageItem['trim']
  drag: TrimChange | null
}

export function TrimmedDuration({ trim, drag }: TrimmedDurationProps) {
  const { t } = useTranslation('create')
  if (!trim) {
    return null
  }
  const { inMs, outMs } = drag?.range ?? trim
  return (
    <AppText variant="secondary" color="textSecondary" isTabular>
      {t('footage.trimmedDuration', {
        trimmed: formatSeconds(outMs - inMs),
        total: formatSeconds(trim.durationMs),
      })}
    </AppText>
  )
}

import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AdChecks } from '@/api/generated/model'
import { Badge } from '@/components/Badge'
import { formatSeconds } from '@/utils/formatTime'

const MAX_HOOK_END_MS = 3000

export function AdCheckList({ checks }: { checks: AdChecks }) {
  const { t } = useTranslation('finish')
  const {
    hook_end_ms: hookEndMs,
    is_text_in_safe_area: isTextSafe,
    width,
    height,
  } = checks
  return (
    <View style={styles.row}>
      {hookEndMs !== null && (
        <CheckBadge
          label={t('checks.hook', { duration: formatSeconds(hookEndMs) })}
          isPassed={hookEndMs <= MAX_HOOK_END_MS}
        />
      )}
      <CheckBadge
        label={t(isTextSafe ? 'checks.textSafe' : 'checks.textUnsafe')}
        isPassed={isTextSafe}
      />
      <CheckBadge label={t('checks.size', { width, height })} isPassed />
      {!checks.has_text_in_first_frame && (
        <CheckBadge label={t('checks.noOpeningText')} isPassed={false} />
      )}
      {!checks.has_end_card && (
        <CheckBadge label={t('checks.noEndCard')} isPassed={false} />
      )}
    </View>
  )
}

function CheckBadge({ label, isPassed }: { label: string; isPassed: boolean }) {
  if (isPassed) {
    return <Badge label={label} icon={Check} iconColor="accent" />
  }
  return <Badge label={label} icon={CircleAlert} tone="warning" />
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 4,
    marginHorizontal: -12,
  },
})

import type { AdChecks } from '@/api/generated/model'
import { i18n } from '@/i18n'
import { formatSeconds } from '@/utils/formatTime'

const MAX_HOOK_END_MS = 3000

const t = i18n.getFixedT(null, 'finish', 'checks')

type CheckResult = { label: string; isPassed: boolean }

/** Lists the checks whose outcome depends on the ad's timeline. */
export function listCheckResults(checks: AdChecks): CheckResult[] {
  const results: CheckResult[] = []
  if (checks.hook_end_ms !== null) {
    results.push({
      label: t('hook', { duration: formatSeconds(checks.hook_end_ms) }),
      isPassed: checks.hook_end_ms <= MAX_HOOK_END_MS,
    })
  }
  if (!checks.has_text_in_first_frame) {
    results.push({ label: t('noOpeningText'), isPassed: false })
  }
  if (checks.has_subtitles) {
    results.push({ label: t('subtitles'), isPassed: true })
  }
  results.push({
    label: t(checks.has_end_card ? 'endCard' : 'noEndCard'),
    isPassed: checks.has_end_card,
  })
  return results
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { isToday } from 'date-fns/isToday'
import { isYesterday } from 'date-fns/isYesterday'
import { i18n } from '@/i18n'

const JUST_NOW_MINUTES = 5

/** Formats 89_900 as "1:29", rounding down. */
export function formatClockTime(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000)
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return `${Math.floor(totalSeconds / 60)}:${seconds}`
}

/** Formats 6_640 as "6.6 s" and 10_000 as "10 s". */
export function formatSeconds(durationMs: number): string {
  return i18n.t('seconds', { seconds: Math.round(durationMs / 100) / 10 })
}

/** Formats an ISO timestamp as "Just now", "Today", "Yesterday" or "3 Jan". */
export function formatRelativeDate(timestamp: string): string {
  if (differenceInMinutes(Date.now(), timestamp) < JUST_NOW_MINUTES) {
    return i18n.t('justNow')
  }
  if (isToday(timestamp)) {
    return i18n.t('today')
  }
  if (isYesterday(timestamp)) {
    return i18n.t('yesterday')
  }
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy')
}

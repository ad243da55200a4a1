import type { AdChecks } from '@/api/generated/model'
import { listCheckResults } from './checkResults'

const PASSED_CHECKS = {
  hook_end_ms: 3000,
  has_text_in_first_frame: true,
  has_subtitles: true,
  has_end_card: true,
} as AdChecks

test('a complete ad passes three checks', () => {
  expect(listCheckResults(PASSED_CHECKS)).toEqual([
    { label: 'Hook in 3\u00a0s', isPassed: true },
    { label: 'Captions on', isPassed: true },
    { label: 'Closing text', isPassed: true },
  ])
})

test.each<[string, Partial<AdChecks>]>([
  ['Hook in 4.2\u00a0s', { hook_end_ms: 4200 }],
  ['No opening text', { has_text_in_first_frame: false }],
  ['No closing text', { has_end_card: false }],
])('"%s" is a failed check', (label, fields) => {
  const results = listCheckResults({ ...PASSED_CHECKS, ...fields })

  expect(results).toContainEqual({ label, isPassed: false })
})

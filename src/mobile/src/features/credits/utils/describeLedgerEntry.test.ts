import type { LedgerEntry } from '@/api/generated/model'
import { describeLedgerEntry } from './describeLedgerEntry'

const ENTRY: LedgerEntry = {
  id: '1',
  delta: -1,
  reason: 'caption',
  ref_id: null,
  job_kind: null,
  item_count: 1,
  product_name: null,
  product_code: null,
  created_at: '2026-01-01T00:00:00Z',
}

test.each<[string, Partial<LedgerEntry>]>([
  [
    '5 ads · Mug & Co',
    { reason: 'generate', item_count: 5, product_name: 'Mug & Co' },
  ],
  ['1 re-voiced line', { reason: 'revoice' }],
  ['Monthly credits', { reason: 'subscription', delta: 600 }],
  [
    'Refund for an unfinished ad',
    { reason: 'refund', job_kind: 'generate', delta: 14 },
  ],
  [
    'Purchase refunded by the store',
    { reason: 'refund', product_code: 'pack_100', delta: 0 },
  ],
  [
    'Refund reversed by the store',
    { reason: 'refund', product_code: 'pack_100', delta: 30 },
  ],
])('a ledger entry reads "%s"', (expectedText, fields) => {
  expect(describeLedgerEntry({ ...ENTRY, ...fields })).toBe(expectedText)
})

import { v4 as createUuid } from 'uuid'
import type { Config, LedgerEntry } from '@/api/generated/model'
import generatedConfig from './config.json'
import { type AccountData, type ApiRequest, HttpError } from './types'

const DEFAULT_PAGE_SIZE = 20

export const config = generatedConfig as Config

export function findRecord<Item extends { id: string }>(
  records: Item[],
  id: string
): Item {
  const record = records.find((candidate) => candidate.id === id)
  if (!record) {
    throw new HttpError(404, 'not_found')
  }
  return record
}

export function getPage<Item>(
  records: Item[],
  query: ApiRequest['query']
): { results: Item[]; next: string | null } {
  const startIndex = Number(query.cursor ?? 0)
  const endIndex = startIndex + Number(query.page_size ?? DEFAULT_PAGE_SIZE)
  return {
    results: records.slice(startIndex, endIndex),
    next:
      endIndex < records.length ? `http://localhost/?cursor=${endIndex}` : null,
  }
}

/** Changes the balance by `entry.delta`, or answers 402. */
export function addLedgerEntry(
  data: AccountData,
  entry: Pick<LedgerEntry, 'delta' | 'reason'> & Partial<LedgerEntry>
): void {
  if (data.account.credit_balance + entry.delta < 0) {
    throw new HttpError(402, 'insufficient_credits')
  }
  data.account.credit_balance += entry.delta
  data.ledger.unshift({
    id: createUuid(),
    ref_id: null,
    job_kind: null,
    item_count: 1,
    product_name: null,
    product_code: null,
    created_at: new Date().toISOString(),
    ...entry,
  })
}

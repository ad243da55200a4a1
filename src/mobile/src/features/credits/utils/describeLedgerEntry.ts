import type { LedgerEntry } from '@/api/generated/model'
import { i18n } from '@/i18n'

const t = i18n.getFixedT(null, 'credits', 'history')

function describeRefund({
  delta,
  job_kind,
  product_code,
}: LedgerEntry): string {
  if (job_kind) {
    return t(`jobRefunds.${job_kind}`)
  }
  if (product_code) {
    return t(delta > 0 ? 'storeRefundReversed' : 'storeRefund')
  }
  return t('adjustment')
}

function describeAction(entry: LedgerEntry): string {
  switch (entry.reason) {
    case 'purchase':
      return entry.product_code
        ? t('pack', { count: entry.delta })
        : t('adjustment')
    case 'refund':
      return describeRefund(entry)
    default:
      return t(entry.reason, { count: entry.item_count })
  }
}

export function describeLedgerEntry(entry: LedgerEntry): string {
  const action = describeAction(entry)
  const productName = entry.product_name
  return productName ? t('withProduct', { action, productName }) : action
}

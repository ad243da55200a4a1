import { openLink } from '@/utils/openLink'

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions'

export function openPlanManagement(): void {
  openLink(APP_STORE_SUBSCRIPTIONS_URL)
}

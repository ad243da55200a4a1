import { v4 as createUuid } from 'uuid'
import type { Session, Voice } from '@/api/generated/model'
import type { KeyValueStorage } from '@/services/types'
import { addLedgerEntry, config } from './records'
import type { AccountData, Database, SampleMedia } from './types'

const STORAGE_KEY = 'database'

const STUDIO_VOICES = [
  { name: 'Clara', description: 'Warm and clear' },
  { name: 'Rowan', description: 'Calm and deep' },
  { name: 'Angus', description: 'Friendly, Scottish' },
  { name: 'Kit', description: 'Quick and direct' },
]

export function createDatabase(): Database {
  return { accountsByEmail: {}, emailsByToken: {} }
}

export function loadDatabase(storage: KeyValueStorage): Database {
  const json = storage.getItem(STORAGE_KEY)
  return json ? JSON.parse(json) : createDatabase()
}

export function saveDatabase(
  storage: KeyValueStorage,
  database: Database
): void {
  storage.setItem(STORAGE_KEY, JSON.stringify(database))
}

function createAccountData(email: string, media: SampleMedia): AccountData {
  const voices = STUDIO_VOICES.map((voice): Voice => ({
    ...voice,
    id: createUuid(),
    kind: 'studio',
    status: 'ready',
    error_code: null,
    consent_at: null,
    preview_url: media.takeUrl,
  }))
  const data: AccountData = {
    account: {
      id: createUuid(),
      email,
      credit_balance: 0,
      welcome_granted: true,
      subscription_tier: 'none',
      subscription_expires_at: null,
      subscription_will_renew: false,
      push_token: null,
      clip_count: 0,
      voice_count: voices.length,
      created_at: new Date().toISOString(),
    },
    ads: [],
    clips: [],
    jobs: [],
    ledger: [],
    products: [],
    projects: [],
    purchases: [],
    uploads: [],
    voices,
  }
  addLedgerEntry(data, {
    delta: config.prices.welcome_credits,
    reason: 'welcome',
  })
  return data
}

/** Signs `email` in, creating its account on first use. */
export function createSession(
  database: Database,
  email: string,
  media: SampleMedia
): Session {
  const token = createUuid()
  database.accountsByEmail[email] ??= createAccountData(email, media)
  database.emailsByToken[token] = email
  return { token, user: database.accountsByEmail[email].account }
}

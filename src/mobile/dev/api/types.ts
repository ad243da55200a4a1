import type {
  Account,
  Ad,
  Clip,
  ErrorResponse,
  Job,
  LedgerEntry,
  Product,
  Project,
  Purchase,
  Upload,
  Voice,
} from '@/api/generated/model'
import type { KeyValueStorage, NotificationTarget } from '@/services/types'

/** One account's records. Lists are newest first, except `ads` and `voices`. */
export type AccountData = {
  account: Account
  ads: Ad[]
  clips: Clip[]
  jobs: Job[]
  ledger: LedgerEntry[]
  products: Product[]
  projects: Omit<Project, 'ads'>[]
  purchases: Purchase[]
  uploads: Upload[]
  voices: Voice[]
}

export type Database = {
  accountsByEmail: Record<string, AccountData>
  emailsByToken: Record<string, string>
}

export type SampleMedia = {
  clips: {
    videoUrl: string
    posterUrl: string
    filmstripUrl?: string
    durationMs: number
  }[]
  takeUrl: string
}

export type InMemoryApiOptions = {
  storage: KeyValueStorage
  media: SampleMedia
  /** The time between two steps of a job. */
  stepIntervalMs?: number
  onSignInCode?: (email: string, code: string) => void
  onAdReady?: (target: NotificationTarget) => void
}

export type PublicRequest<Body> = {
  body: Body
  /** The values of the path's `:name` parts. */
  params: Record<string, string>
  query: Record<string, string | number | boolean | undefined>
  database: Database
  options: InMemoryApiOptions
  /** Runs `step` after one step interval and saves the database. */
  scheduleStep: (step: () => void) => void
}

export type ApiRequest<Body = undefined> = PublicRequest<Body> & {
  token: string
  data: AccountData
}

/** Handlers by method and path, as in `'GET /ads/:id'`. They mutate the records. */
export type Routes = Record<string, (request: ApiRequest<never>) => unknown>

export class HttpError extends Error {
  readonly status: number
  readonly body: ErrorResponse

  constructor(
    status: number,
    code: string,
    details: Partial<ErrorResponse> = {}
  ) {
    super(code)
    this.status = status
    this.body = { code, message: code, ...details }
  }
}

import type {
  Account,
  Config,
  PaginatedLedgerEntryList,
  PatchedAccountUpdateRequest,
  Session,
  SignInCodeRequest,
  SignInEmailRequest,
} from '@/api/generated/model'
import { createSession } from '../database'
import { config, getPage } from '../records'
import {
  type AccountData,
  type ApiRequest,
  HttpError,
  type PublicRequest,
  type Routes,
} from '../types'

export const SIGN_IN_CODE = '246810'

function serializeAccount({ account, clips, voices }: AccountData): Account {
  return { ...account, clip_count: clips.length, voice_count: voices.length }
}

export const publicRoutes: Routes = {
  'GET /config': (): Config => config,

  'POST /auth/code/request': ({
    body,
    options,
  }: PublicRequest<SignInEmailRequest>): void =>
    options.onSignInCode?.(body.email, SIGN_IN_CODE),

  'POST /auth/code/verify': ({
    body,
    database,
    options,
  }: PublicRequest<SignInCodeRequest>): Session => {
    if (body.code !== SIGN_IN_CODE) {
      throw new HttpError(400, 'invalid_code')
    }
    return createSession(database, body.email, options.media)
  },

  'POST /auth/apple': ({ database, options }): Session =>
    createSession(database, 'apple@example.com', options.media),
}

export const accountRoutes: Routes = {
  'GET /account': ({ data }): Account => serializeAccount(data),

  'PATCH /account': ({
    body,
    data,
  }: ApiRequest<PatchedAccountUpdateRequest>): Account => {
    Object.assign(data.account, body)
    return serializeAccount(data)
  },

  'DELETE /account': ({ data, database }): void => {
    delete database.accountsByEmail[data.account.email]
  },

  'POST /auth/signout': ({ data, database, token }): void => {
    delete database.emailsByToken[token]
    data.account.push_token = null
  },

  'GET /credits/ledger': ({ data, query }): PaginatedLedgerEntryList =>
    getPage(data.ledger, query),
}

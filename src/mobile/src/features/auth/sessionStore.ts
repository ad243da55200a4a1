import { create } from 'zustand'

export type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'signedIn'; accountId: string }

export const useSessionStore = create<{ session: Session }>(() => ({
  session: { status: 'restoring' },
}))

export function getAccountId(): string {
  const { session } = useSessionStore.getState()
  if (session.status !== 'signedIn') {
    throw new Error(
      `No account id while the session status is ${session.status}`
    )
  }
  return session.accountId
}

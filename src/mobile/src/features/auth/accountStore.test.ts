import { z } from 'zod'
import { createFakeStorage } from '../../../dev/services/fakeStorage'
import { openAccountStorage } from './accountStorage'
import { defineAccountStore, loadAccountStores } from './accountStore'

const useNoteStore = defineAccountStore({
  name: 'notes',
  schema: z.object({ note: z.string() }),
  initialState: { note: '' },
})

function createStorageWithNote(accountId: string, note: string) {
  const storage = createFakeStorage()
  loadAccountStores(openAccountStorage(storage, accountId))
  useNoteStore.setState({ note })
  loadAccountStores(null)
  return storage
}

test('an account gets its state back at its next sign-in', () => {
  const storage = createStorageWithNote('first', 'queued footage')

  loadAccountStores(openAccountStorage(storage, 'first'))

  expect(useNoteStore.getState()).toEqual({ note: 'queued footage' })
})

test("an account does not see another account's state", () => {
  const storage = createStorageWithNote('first', 'queued footage')

  loadAccountStores(openAccountStorage(storage, 'second'))

  expect(useNoteStore.getState()).toEqual({ note: '' })
})

test('stored state that breaks the schema gives the initial state', () => {
  const storage = createFakeStorage()
  storage.setItem('accounts/first/notes', '{"state":{"note":7},"version":1}')

  loadAccountStores(openAccountStorage(storage, 'first'))

  expect(useNoteStore.getState()).toEqual({ note: '' })
})

test('a closed account storage ignores writes', () => {
  const storage = createFakeStorage()
  const accountStorage = openAccountStorage(storage, 'first')
  accountStorage.close()

  accountStorage.setItem('queries', '{}')

  expect(storage.getAllKeys()).toEqual([])
})

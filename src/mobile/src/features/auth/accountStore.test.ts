// Importing the app defines all of its stores.
import '../../../App'
import { z } from 'zod'
import { createFakeStorage } from '../../../dev/services/fakeStorage'
import storedStateV1 from '../../../dev/testing/storedStateV1.json'
import { openAccountStorage } from './accountStorage'
import {
  accountStoresByName,
  defineAccountStore,
  loadAccountStores,
} from './accountStore'

const useNoteStore = defineAccountStore({
  name: 'notes',
  schema: z.object({
    draft: z.object({ title: z.string(), text: z.string() }),
    notes: z.array(z.object({ text: z.string() })),
    labelsById: z.record(z.string(), z.string()),
  }),
  initialState: { draft: { title: '', text: '' }, notes: [], labelsById: {} },
})

function createStorageWithNote(accountId: string, text: string) {
  const storage = createFakeStorage()
  loadAccountStores(openAccountStorage(storage, accountId))
  useNoteStore.setState({ notes: [{ text }] })
  loadAccountStores(null)
  return storage
}

function loadVersion1State(name: string, state: object) {
  const storage = openAccountStorage(createFakeStorage(), 'first')
  storage.setItem(name, JSON.stringify({ state, version: 1 }))
  loadAccountStores(storage)
}

test('an account gets its state back at its next sign-in', () => {
  const storage = createStorageWithNote('first', 'unsent')

  loadAccountStores(openAccountStorage(storage, 'first'))

  expect(useNoteStore.getState().notes).toEqual([{ text: 'unsent' }])
})

test("an account does not see another account's state", () => {
  const storage = createStorageWithNote('first', 'unsent')

  loadAccountStores(openAccountStorage(storage, 'second'))

  expect(useNoteStore.getState().notes).toEqual([])
})

test('a list loses only its invalid entry', () => {
  loadVersion1State('notes', {
    notes: [{ text: 'first' }, { text: 7 }, { text: 'third' }],
  })

  expect(useNoteStore.getState().notes).toEqual([
    { text: 'first' },
    { text: 'third' },
  ])
})

test('a record loses only its invalid entry', () => {
  loadVersion1State('notes', { labelsById: { first: 7, second: 'Mug' } })

  expect(useNoteStore.getState().labelsById).toStrictEqual({ second: 'Mug' })
})

test('only an invalid field takes its initial value', () => {
  loadVersion1State('notes', { draft: { title: null, text: 'unsent' } })

  expect(useNoteStore.getState().draft).toEqual({ title: '', text: 'unsent' })
})

test('a field that was not stored takes its initial value', () => {
  loadVersion1State('notes', { draft: { text: 'unsent' } })

  expect(useNoteStore.getState().draft).toEqual({ title: '', text: 'unsent' })
})

test('state of an earlier version is migrated', () => {
  const useTagStore = defineAccountStore({
    name: 'tags',
    schema: z.object({ tags: z.array(z.string()) }),
    initialState: { tags: [] },
    version: 2,
    migrate: (state) => ({ tags: [(state as { tag: string }).tag] }),
  })

  loadVersion1State('tags', { tag: 'mug' })

  expect(useTagStore.getState()).toEqual({ tags: ['mug'] })
})

test.each(Object.entries(storedStateV1))(
  'the %s store opens its version 1 state whole',
  (name, state) => {
    loadVersion1State(name, state)

    expect(accountStoresByName.get(name)?.getState()).toMatchObject(state)
  }
)

test('a closed account storage ignores writes', () => {
  const storage = createFakeStorage()
  const accountStorage = openAccountStorage(storage, 'first')
  accountStorage.close()

  accountStorage.setItem('queries', '{}')

  expect(storage.getAllKeys()).toEqual([])
})

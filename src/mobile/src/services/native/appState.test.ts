import { AppState } from 'react-native'
import { appState } from './appState'

test('reports backgrounding and the return, but no inactive state', () => {
  const listener = jest.fn()
  appState.subscribe(listener)
  const [[, emitState]] = (AppState.addEventListener as jest.Mock).mock.calls

  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    emitState(state)
  }

  expect(listener.mock.calls).toEqual([[false], [true]])
})

import { createMMKV } from 'react-native-mmkv'
import type { KeyValueStorage } from '../types'

export function createStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({ id })
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  }
}

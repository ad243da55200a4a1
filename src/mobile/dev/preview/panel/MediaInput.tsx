import type { ChangeEvent } from 'react'
import {
  addMediaFiles,
  clearMediaItems,
  type CollectionName,
} from '../services/mediaCollections'
import { useMediaItems } from './useMediaItems'

interface MediaInputProps {
  collection: CollectionName
  label: string
  emptyText: string
  isMultiple?: boolean
}

export function MediaInput({
  collection,
  label,
  emptyText,
  isMultiple = false,
}: MediaInputProps) {
  const items = useMediaItems(collection)

  async function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const files = [...(target.files ?? [])]
    target.value = ''
    if (!isMultiple) {
      await clearMediaItems(collection)
    }
    await addMediaFiles(collection, files)
  }

  return (
    <div className="panel-row">
      <div className="panel-truncated">
        {label}
        <p className="panel-hint panel-truncated">
          {items.map(({ fileName }) => fileName).join(', ') || emptyText}
        </p>
      </div>
      <div className="panel-actions">
        {items.length > 0 && (
          <button onClick={() => void clearMediaItems(collection)}>
            Clear
          </button>
        )}
        <label>
          {isMultiple ? 'Add' : 'Choose'}
          <input
            type="file"
            aria-label={label}
            multiple={isMultiple}
            onChange={(event) => void handleChange(event)}
          />
        </label>
      </div>
    </div>
  )
}

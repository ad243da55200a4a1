import type { MediaItem } from '../services/mediaCollections'
import { Section } from './Section'
import { useMediaItems } from './useMediaItems'

interface ExportedVideosProps {
  collection: 'saved' | 'shared'
  title: string
}

function downloadItem({ blob, fileName }: MediaItem): void {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(blob)
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}

export function ExportedVideos({ collection, title }: ExportedVideosProps) {
  const items = useMediaItems(collection)
  return (
    <Section title={title}>
      <ul className="panel-list">
        {items.map((item) => (
          <li key={item.id} className="panel-row exported-video">
            {item.thumbnailUri && <img src={item.thumbnailUri} alt="" />}
            <span>
              {item.width}×{item.height} ·{' '}
              {Math.round((item.durationMs ?? 0) / 1000)} s
            </span>
            <div className="panel-actions">
              <button onClick={() => downloadItem(item)}>Download</button>
            </div>
          </li>
        ))}
      </ul>
    </Section>
  )
}

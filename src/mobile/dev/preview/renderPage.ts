import './page.css'

import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'

export function renderPage(content: ReactNode): void {
  createRoot(document.getElementById('root') as HTMLElement).render(content)
}

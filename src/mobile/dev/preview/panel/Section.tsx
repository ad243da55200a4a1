import './panel.css'

import type { PropsWithChildren } from 'react'

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section className="panel-section" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  )
}

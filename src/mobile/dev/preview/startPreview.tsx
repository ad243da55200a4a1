import type { Backend } from './phone/startPhone'
import { renderPage } from './renderPage'

const WORKBENCH_MIN_WIDTH = 800

/**
 * A wide window shows the panel beside a phone-sized frame, which loads this
 * page again. A narrow window, such as that frame, runs the app.
 */
export async function startPreview(
  connectBackend: () => Backend
): Promise<void> {
  if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
    const { Workbench } = await import('./panel/Workbench')
    renderPage(<Workbench />)
  } else {
    const { startPhone } = await import('./phone/startPhone')
    await startPhone(connectBackend())
  }
}

import { act, fireEvent, screen } from '@testing-library/react-native'
import type { AxiosAdapter } from 'axios'
import type { Clip, Product } from '@/api/generated/model'
import { addClip, addProduct } from './factories'
import { renderApp, type TestContext } from './renderApp'

type Role = 'button' | 'checkbox' | 'radio' | 'switch'

/** Waits until the control is enabled, then presses it. */
export async function pressControl(
  name: string | RegExp,
  role: Role = 'button'
): Promise<void> {
  await fireEvent.press(
    await screen.findByRole(role, { name, disabled: false })
  )
}

export async function enterText(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function setOnline(
  { services }: TestContext,
  isOnline: boolean
): Promise<void> {
  await act(() => services.controls.setOnline(isOnline))
}

export async function relaunchApp(context: TestContext): Promise<void> {
  await screen.unmount()
  await renderApp(context)
}

/** Routes requests that start with `route`, as in `'PUT /uploads'`, to `handle`. */
export function interceptRequests(
  context: TestContext,
  route: string,
  handle: (
    config: Parameters<AxiosAdapter>[0],
    send: AxiosAdapter
  ) => ReturnType<AxiosAdapter>
): void {
  const send = context.adapter
  context.adapter = (config) =>
    `${config.method?.toUpperCase()} ${config.url}`.startsWith(route)
      ? handle(config, send)
      : send(config)
}

/** Blocks every upload chunk until the returned function is called. */
export function blockUploads(context: TestContext): () => void {
  let unblockUploads = () => {}
  const unblocked = new Promise<void>((resolve) => {
    unblockUploads = resolve
  })
  interceptRequests(context, 'PUT /uploads', (config, send) =>
    unblocked.then(() => send(config))
  )
  return unblockUploads
}

export async function openProductStep(context: TestContext): Promise<void> {
  await renderApp(context)
  await pressControl('Create an ad')
}

/** Opens step 2 for a new product. */
export async function openFootageStep(context: TestContext): Promise<void> {
  await openProductStep(context)
  await enterText('Name', 'Linen Apron')
  await pressControl('Next')
}

export async function openImport(): Promise<void> {
  await pressControl('Import')
  await pressControl('I understand')
}

/** Imports a 10 s video from step 2. */
export async function importVideo({ services }: TestContext): Promise<void> {
  services.controls.addLibraryVideo({ fileName: 'apron.mp4' })
  await openImport()
  await pressControl(/^apron\.mp4/, 'checkbox')
  await pressControl('Add 1 clip')
}

/** Opens step 3 with a saved product and its one clip, in five presses. */
export async function openOptionsStep(
  context: TestContext,
  clipFields: Partial<Clip> = {},
  productFields: Partial<Product> = {}
): Promise<void> {
  addClip(context.data, addProduct(context.data, productFields), clipFields)
  await openProductStep(context)
  await pressControl(/Morning Mug/)
  await pressControl('Next')
  await pressControl('Use this clip')
  await pressControl('Next')
}

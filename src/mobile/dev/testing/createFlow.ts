import type { Clip, Product } from '@/api/generated/model'
import { addClip, addProduct } from './factories'
import { enterText, pressControl } from './interactions'
import { renderApp, type TestContext } from './renderApp'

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

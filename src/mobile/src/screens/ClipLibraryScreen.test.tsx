import { screen, waitFor } from '@testing-library/react-native'
import {
  addClip,
  addProduct,
  addProject,
  addReadyAd,
} from '../../dev/testing/factories'
import { enterText, pressControl } from '../../dev/testing/interactions'
import {
  createTestContext,
  renderApp,
  renderScreen,
  setOnline,
} from '../../dev/testing/renderApp'

const UNNAMED_CLIP = 'Clip, 0:05'

test("counts each product's clips under its name", async () => {
  const context = createTestContext()
  const bowl = addProduct(context.data, { name: 'Bowl' })
  addClip(context.data, bowl)
  addClip(context.data, addProduct(context.data, { name: 'Vase' }))
  addClip(context.data, bowl)

  await renderScreen(context, 'ClipLibrary')

  const bowlHeading = await screen.findByRole('heading', { name: 'Bowl' })
  const vaseHeading = screen.getByRole('heading', { name: 'Vase' })
  expect(bowlHeading.parent).toHaveTextContent('Bowl2 clips')
  expect(vaseHeading.parent).toHaveTextContent('Vase1 clip')
})

test('shows clips offline without an earlier visit', async () => {
  const context = createTestContext()
  addClip(context.data, addProduct(context.data))
  await renderApp(context)
  await waitFor(() =>
    expect(context.services.controls.getFilePaths()).toHaveLength(1)
  )
  await setOnline(context, false)

  await pressControl(/^Clips/)

  expect(
    await screen.findByRole('button', { name: UNNAMED_CLIP })
  ).toBeOnTheScreen()
})

test('a rename made offline is sent after a reconnect', async () => {
  const context = createTestContext()
  const clip = addClip(context.data, addProduct(context.data))
  await renderScreen(context, 'ClipLibrary')
  await pressControl(UNNAMED_CLIP)
  await setOnline(context, false)

  await enterText('Clip name', 'The handle')
  await setOnline(context, true)

  await waitFor(() => expect(clip.label).toBe('The handle'))
})

test('a clip that an unfinished ad uses cannot be deleted', async () => {
  const context = createTestContext()
  addProject(context.data)
  await renderScreen(context, 'ClipLibrary')
  await pressControl(UNNAMED_CLIP)

  await pressControl('Delete')

  expect(await screen.findByText('This clip is in use')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Delete clip' })).toBeNull()
})

test('warns before deleting a clip that a finished ad uses', async () => {
  const context = createTestContext()
  addReadyAd(context.data)
  await renderScreen(context, 'ClipLibrary')
  await pressControl(UNNAMED_CLIP)

  await pressControl('Delete')

  expect(
    await screen.findByText(/Finished ads keep their video/)
  ).toBeOnTheScreen()
})

test('deleting a selection keeps the clip that is in use', async () => {
  const context = createTestContext()
  addProject(context.data)
  addClip(context.data, context.data.products[0], { label: 'Spare' })
  await renderScreen(context, 'ClipLibrary')
  await pressControl('Select')
  await pressControl(UNNAMED_CLIP, 'checkbox')
  await pressControl('Spare, 0:05', 'checkbox')

  await pressControl('Delete 2 clips')
  await pressControl('Delete clip')

  await waitFor(() => expect(context.data.clips).toMatchObject([{ label: '' }]))
})

test("deleting a product's last clip clears the product filter", async () => {
  const context = createTestContext()
  const { data } = context
  addClip(data, addProduct(data, { name: 'Bowl' }), { label: 'The rim' })
  addClip(data, addProduct(data, { name: 'Vase' }), { label: 'The neck' })
  await renderScreen(context, 'ClipLibrary')
  await pressControl('Bowl', 'radio')
  await pressControl('The rim, 0:05')

  await pressControl('Delete')
  await pressControl('Delete clip')

  expect(await screen.findByText('The neck')).toBeOnTheScreen()
})

test('a clip that another device deleted can be removed from the list', async () => {
  const context = createTestContext()
  addClip(context.data, addProduct(context.data))
  await renderScreen(context, 'ClipLibrary')
  await pressControl(UNNAMED_CLIP)
  context.data.clips = []

  await pressControl('Delete')
  await pressControl('Delete clip')

  expect(await screen.findByText('No clips yet')).toBeOnTheScreen()
})

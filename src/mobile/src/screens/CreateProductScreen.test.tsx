import { screen, waitFor } from '@testing-library/react-native'
import { openProductStep } from '../../dev/testing/createFlow'
import { addProduct } from '../../dev/testing/factories'
import { enterText, pressControl } from '../../dev/testing/interactions'
import {
  createTestContext,
  relaunchApp,
  setOnline,
} from '../../dev/testing/renderApp'

async function lookUpLink(url = 'example.com/mug') {
  await enterText('Product link', url)
  await pressControl('Look up')
}

test('Next asks for the missing name', async () => {
  await openProductStep(createTestContext())

  await pressControl('Next')

  expect(await screen.findByText("Enter the product's name.")).toBeOnTheScreen()
})

test('a failed lookup keeps the typed fields', async () => {
  await openProductStep(createTestContext())
  await enterText('Name', 'Linen Apron')

  await lookUpLink('unreadable.example')
  await screen.findByText("Couldn't read that page, please fill in details")

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Linen Apron')
})

test('a suggested key point is saved when it is pressed', async () => {
  const context = createTestContext()
  await openProductStep(context)
  await lookUpLink()

  await pressControl('Glazed by hand')
  await screen.findByText('Saved')

  expect(context.data.products).toMatchObject([
    { name: 'Stoneware Mug', key_points: ['Glazed by hand'] },
  ])
})

test.each([
  ['Keep mine, fill in the rest', 'Teal Mug'],
  ['Replace my edits', 'Stoneware Mug'],
])('"%s" after a lookup gives the name %s', async (choice, expectedName) => {
  await openProductStep(createTestContext())
  await enterText('Name', 'Teal Mug')
  await lookUpLink()

  await pressControl(choice)
  await screen.findByDisplayValue('$24.00')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(expectedName)
})

test("another product's link leaves the saved product unchanged", async () => {
  const context = createTestContext()
  addProduct(context.data, {
    name: 'Linen Apron',
    source_url: 'https://example.com/apron',
  })
  await openProductStep(context)
  await pressControl(/Linen Apron/)

  await lookUpLink()

  await waitFor(() =>
    expect(context.data.products).toMatchObject([
      { name: 'Stoneware Mug', key_points: [] },
      { name: 'Linen Apron', source_url: 'https://example.com/apron' },
    ])
  )
})

test('a page that differs from a typed product can be added beside it', async () => {
  const context = createTestContext()
  await openProductStep(context)
  await enterText('Name', 'Linen Apron')
  await lookUpLink()

  await pressControl('Add as a new product')

  await waitFor(() =>
    expect(context.data.products).toMatchObject([
      { name: 'Stoneware Mug' },
      { name: 'Linen Apron' },
    ])
  )
})

test('a product typed offline is sent after a relaunch', async () => {
  const context = createTestContext()
  await openProductStep(context)
  await setOnline(context, false)
  await enterText('Name', 'Linen Apron')

  await relaunchApp(context)
  await setOnline(context, true)

  await waitFor(() =>
    expect(context.data.products).toMatchObject([{ name: 'Linen Apron' }])
  )
})

test('details without a name survive a relaunch', async () => {
  const context = createTestContext()
  await openProductStep(context)
  await enterText('Price', '$38')

  await relaunchApp(context)
  await pressControl(/Continue your draft/)

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('$38')
})

test('a chosen photo is uploaded with the product', async () => {
  const context = createTestContext()
  context.services.controls.addLibraryPhoto({ fileName: 'apron.jpg' })
  await openProductStep(context)
  await pressControl('Add photo')
  await pressControl('apron.jpg')

  await enterText('Name', 'Linen Apron')
  await screen.findByText('Saved')

  expect(context.data.uploads).toMatchObject([
    { kind: 'product_image', is_complete: true },
  ])
})

test('Remove clears the saved image', async () => {
  const context = createTestContext()
  const product = addProduct(context.data, {
    image_url: 'https://example.com/mug.jpg',
  })
  await openProductStep(context)
  await pressControl(/Morning Mug/)

  await pressControl('Change photo')
  await pressControl('Remove')

  await waitFor(() => expect(product.image_url).toBeNull())
})

test('a saved product is archived after a confirmation', async () => {
  const context = createTestContext()
  const product = addProduct(context.data)
  await openProductStep(context)
  await pressControl('See all')

  await pressControl('Archive Morning Mug')
  await pressControl('Archive product')

  await waitFor(() => expect(product.is_archived).toBe(true))
})

test('"Say it like" names the finished ads that it re-voices', async () => {
  const context = createTestContext()
  addProduct(context.data, { finished_ad_count: 3 })
  await openProductStep(context)
  await pressControl(/Morning Mug/)

  await pressControl(/^Say it like/)

  expect(await screen.findByText(/your 3 finished ads/)).toBeOnTheScreen()
})

test.each([
  ['Save', 'lin in'],
  ['Dismiss', ''],
])('%s in "Say it like" stores the spelling %p', async (action, expected) => {
  const context = createTestContext()
  await openProductStep(context)
  await pressControl(/^Say it like/)
  await enterText('Say it like', 'lin in')

  await pressControl(action)
  await enterText('Name', 'Linen Apron')
  await screen.findByText('Saved')

  expect(context.data.products).toMatchObject([{ spoken_name: expected }])
})

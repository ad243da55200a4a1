import { screen } from '@testing-library/react-native'
import { openFootageStep } from '../../dev/testing/createFlow'
import { addClip, addProduct } from '../../dev/testing/factories'
import { enterText, pressControl } from '../../dev/testing/interactions'
import { createTestContext, setOnline } from '../../dev/testing/renderApp'

/** Opens step 2 in an account whose products each have one clip, oldest first. */
async function openFootageStepWithProducts(productNames: string[]) {
  const context = createTestContext()
  for (const name of productNames) {
    const product = addProduct(context.data, { name })
    addClip(context.data, product, { label: `${name} close-up` })
  }
  await openFootageStep(context)
  return context
}

test('filters the clips by product', async () => {
  await openFootageStepWithProducts(['Bowl', 'Vase'])
  await pressControl('Reuse')

  await pressControl('Bowl', 'radio')

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(
    'Bowl close-up, 0:05'
  )
})

test('filters the cached clips by product while offline', async () => {
  const context = await openFootageStepWithProducts(['Bowl', 'Vase'])
  await setOnline(context, false)
  await pressControl('Reuse')

  await pressControl('Bowl', 'radio')

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName(
    'Bowl close-up, 0:05'
  )
})

test('a search selects a product that is not among the recent ones', async () => {
  const newerNames = Array.from({ length: 8 }, (_, index) => `Vase ${index}`)
  await openFootageStepWithProducts(['Bowl', ...newerNames])
  await pressControl('Reuse')
  await pressControl('Search products')

  await enterText('Search products', 'bow')
  await pressControl(/^Bowl/)

  expect(await screen.findByRole('radio', { name: 'Bowl' })).toBeChecked()
})

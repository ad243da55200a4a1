import { resolve } from 'node:path'
import { SAMPLE_DIRECTORY } from '../../support/environment'
import { openPanel } from '../support/createFlow'
import { addFilmedProduct, LONG_PRODUCT_NAME } from '../support/sampleData'
import { scene } from '../support/scene'

scene('product', async ({ api, app }) => {
  await app.launch('Create an ad')
  await app.captureState('product-empty', 'What are you selling?')
  await app.enterText('Product link', 'shop.example/mug')
  await app.pressButtons('Look up')
  await app.captureState('product-lookup-error', "Couldn't read that page")
  await app.enterText('Product link', 'https://example.com/mug')
  await app.pressButtons('Look up')
  await app.captureState('product', 'Found on the page')
  await app.pressButtons('Change photo')
  await app.captureState('product-photo', 'Product photo')
  await app.pressButtons('Dismiss')
  await api.blockRequests('/products/lookup')
  await app.pressButtons('Look up')
  await app.captureState('product-loading', 'Product link')
  await app.setOffline(true)
  await app.captureState('product-offline', "You're offline")
})

scene('product-sheets', async ({ app, page }) => {
  await app.launch('Create an ad', 'Add photo')
  await app.captureState('product-photo-picker', 'No photos found')
  const panel = await openPanel(page)
  await panel
    .getByLabel('Photo library files')
    .setInputFiles(resolve(SAMPLE_DIRECTORY, 'mug-box.jpg'))
  await app.captureState('product-photos', 'mug-box.jpg')
  await app.pressButtons('Dismiss')
  await app.enterText('Name', 'Gift Set')
  await app.enterText('Product link', 'https://example.com/mug')
  await app.pressButtons('Look up')
  await app.captureState('product-overwrite', 'Replace your edits?')
})

scene('product-long-name', async ({ api, app }) => {
  addFilmedProduct(api.data, 'Gift Set')
  addFilmedProduct(api.data, LONG_PRODUCT_NAME)
  await app.launch('Create an ad')
  await app.captureState('product-recent', 'Or pick a saved product')
  await app.pressButtons('See all')
  await app.captureState('product-saved', 'Search products')
  await app.enterText('Search products', 'Teapot')
  await app.captureState('product-no-matches', 'No products found')
  await app.enterText('Search products', '')
  await app.pressButtons(/^Archive Extra Large/)
  await app.captureState('product-archive', 'Archive this product?')
  await app.pressButtons('Cancel', /^Extra Large/)
  await app.captureState('product-long-name', 'Key point 1')
})

scene('product-edits', async ({ api, app }) => {
  addFilmedProduct(api.data)
  api.data.products[0].finished_ad_count = 3
  await app.launch('Create an ad', /Morning Mug/)
  await app.enterText('Name', '')
  await app.captureState('product-invalid', "Enter the product's name")
  await api.failRequests('/products')
  await app.enterText('Name', 'Morning Mug')
  await app.captureState('product-not-saved', "couldn't be saved")
  await api.restoreRequests('/products')
  await app.pressButtons('Try again', /^Say it like/)
  await app.enterText('Say it like', 'mor ning mug')
  await app.captureState('product-spoken-name', 'your 3 finished ads')
  await app.pressButtons('Save')
  await app.captureState('product-voiceover', 'Name in the voiceover')
})

import { expect, test } from './support/fixtures'
import { getButton, openProject, signIn } from './support/navigation'

test('Save and Share are locked until the script is approved', async ({
  page,
  seller,
}) => {
  await seller.createReadyAd()
  await signIn(page, seller)
  await openProject(page)
  await getButton(page, 'Watch').click()
  await expect(getButton(page, 'Save to Photos')).toBeDisabled()
  await expect(getButton(page, 'Share')).toBeDisabled()

  await getButton(page, 'Review script').click()
  await getButton(page, 'Approve').click()

  await expect(getButton(page, 'Save to Photos')).toBeEnabled()
  await expect(getButton(page, 'Share')).toBeEnabled()
})

test('Save to Photos adds a 1080×1920 video to the library', async ({
  page,
  panel,
  seller,
}) => {
  const ad = await seller.createReadyAd()
  await seller.callApi('POST', `/ads/${ad.id}/approve`)
  await signIn(page, seller)
  await openProject(page)
  await getButton(page, 'Watch').click()

  await getButton(page, 'Save to Photos').click()

  await expect(
    panel.getByRole('region', { name: 'Saved videos' })
  ).toContainText('1080×1920')
})

import { screen, userEvent } from '@testing-library/react-native'
import type { Ad } from '@/api/generated/model'
import { navigationRef } from '@/navigation/navigationRef'
import { DiskFullError } from '@/services/errors'
import { finishRender } from '../../dev/api/adProgress'
import { addProject } from '../../dev/testing/factories'
import { pressControl } from '../../dev/testing/interactions'
import {
  createTestContext,
  renderScreen,
  setOnline,
  type TestContext,
} from '../../dev/testing/renderApp'

const APPROVED_AD = { script_approved: true }

const FAILED_AD = {
  state: 'failed',
  error_code: 'render_failed',
  refunded_credits: 12,
} as const

async function renderProject(adFields: Partial<Ad>, balance = 60) {
  const context = createTestContext()
  const project = addProject(context.data)
  Object.assign(context.data.ads[0], adFields)
  context.data.account.credit_balance = balance
  await renderScreen(context, 'Project', { projectId: project.id })
  return context
}

test('a running ad shows its stage and progress', async () => {
  await renderProject({ state: 'voicing', progress_percent: 31 })

  expect(await screen.findByLabelText('Ad 1')).toHaveTextContent(
    /Adding the voice31%/
  )
})

test('a failed ad names its refund', async () => {
  await renderProject(FAILED_AD)

  expect(
    await screen.findByText('Failed. 12 credits refunded.')
  ).toBeOnTheScreen()
})

test('Retry charges the price on its button and makes the ad', async () => {
  const { data } = await renderProject(FAILED_AD)

  await pressControl('Retry, 12 credits')

  await screen.findByRole('button', { name: 'Review script' })
  expect(data.account.credit_balance).toBe(48)
})

test('Retry becomes "Get credits" when the balance is too low', async () => {
  await renderProject(FAILED_AD, 11)

  expect(
    await screen.findByRole('button', { name: 'Get credits' })
  ).toBeEnabled()
})

test('an ad that finished while Project was open can be opened offline', async () => {
  const context = await renderProject(FAILED_AD)
  await pressControl('Retry, 12 credits')
  await screen.findByRole('button', { name: 'Review script' })
  await setOnline(context, false)

  await pressControl('Watch')

  expect(
    await screen.findByText('Approve the script to save or share.')
  ).toBeOnTheScreen()
})

test('a deleted project leaves Home', async () => {
  await renderProject({})

  await pressControl('Project options')
  await userEvent.press(await screen.findByText('Delete project'))
  await userEvent.press(await screen.findByLabelText('Delete project'))

  expect(await screen.findByText('Create your first ad')).toBeOnTheScreen()
})

async function renderReadyAds(
  adFields: Partial<Ad>[],
  context = createTestContext()
) {
  const project = addProject(context.data, { variant_count: adFields.length })
  for (const ad of context.data.ads) {
    finishRender(ad)
    Object.assign(ad, adFields[ad.index])
  }
  await renderScreen(context, 'Project', { projectId: project.id })
  return context
}

function getSavedFileNames({ services }: TestContext) {
  return services.controls.savedPaths.map((path) => path.split('/').at(-1))
}

test('reviewing all scripts starts at the first unapproved ad', async () => {
  const { data } = await renderReadyAds([APPROVED_AD, {}, {}])

  await pressControl('Review 2 scripts')

  await screen.findByRole('button', { name: /^Approve/ })
  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    adId: data.ads[1].id,
  })
})

test('saving all ads skips the unapproved and the outdated', async () => {
  const outdatedAd = { ...APPROVED_AD, is_render_outdated: true }
  const context = await renderReadyAds([
    APPROVED_AD,
    {},
    outdatedAd,
    APPROVED_AD,
  ])

  await pressControl('Save 2 ads to Photos')

  await screen.findByText('2 of 2 saved')
  expect(getSavedFileNames(context)).toEqual([
    'hookline-ad-1.mp4',
    'hookline-ad-4.mp4',
  ])
})

async function saveFirstOfTwoAds() {
  const context = await renderReadyAds([APPROVED_AD, APPROVED_AD])
  const { photoLibrary } = context.services
  const { saveVideo } = photoLibrary
  jest
    .spyOn(photoLibrary, 'saveVideo')
    .mockImplementationOnce(saveVideo)
    .mockRejectedValueOnce(new DiskFullError())
  await pressControl('Save 2 ads to Photos')
  await screen.findByRole('button', { name: 'Save 1 remaining ad' })
  return context
}

test('an interrupted save resumes without saving an ad twice', async () => {
  const context = await saveFirstOfTwoAds()

  await pressControl('Save 1 remaining ad')

  await screen.findByText('2 of 2 saved')
  expect(getSavedFileNames(context)).toEqual([
    'hookline-ad-1.mp4',
    'hookline-ad-2.mp4',
  ])
})

test('a cancelled save restarts without saving an ad twice', async () => {
  const context = await saveFirstOfTwoAds()
  await pressControl('Cancel')

  await pressControl('Save 2 ads to Photos')

  await screen.findByText('2 of 2 saved')
  expect(getSavedFileNames(context)).toEqual([
    'hookline-ad-1.mp4',
    'hookline-ad-2.mp4',
  ])
})

test('saving all ads to a denied photo library shows the settings banner', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('photoLibrary', 'denied')
  await renderReadyAds([APPROVED_AD, APPROVED_AD], context)

  await pressControl('Save 2 ads to Photos')

  expect(
    await screen.findByRole('button', { name: 'Open settings' })
  ).toBeOnTheScreen()
})

import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'
import type { Ad } from '@/api/generated/model'
import { DiskFullError } from '@/services/errors'
import { addReadyAd } from '../../dev/testing/factories'
import { pressControl } from '../../dev/testing/interactions'
import { interceptRequests } from '../../dev/testing/interceptRequests'
import { createTestContext, renderScreen } from '../../dev/testing/renderApp'

async function renderFinish(
  adFields: Partial<Ad> = {},
  context = createTestContext()
) {
  const ad = addReadyAd(context.data, { script_approved: true, ...adFields })
  await renderScreen(context, 'Finish', { adId: ad.id })
  await screen.findByLabelText('Caption')
  return { ...context, ad }
}

test('Save and Share are locked while the script is unapproved', async () => {
  await renderFinish({ script_approved: false })

  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled()
})

test('an outdated video offers a free render', async () => {
  await renderFinish({ is_render_outdated: true })

  expect(screen.getByRole('button', { name: 'Render · Free' })).toBeEnabled()
})

test('Save adds the video to the photo library', async () => {
  const { services } = await renderFinish()

  await pressControl('Save to Photos')

  await screen.findByRole('button', { name: 'Saved' })
  expect(services.controls.savedPaths).toHaveLength(1)
})

test('a double tap on Save saves one video', async () => {
  const { services } = await renderFinish()
  const button = screen.getByRole('button', { name: 'Save to Photos' })
  let finishSave = () => {}
  const saveVideo = jest
    .spyOn(services.photoLibrary, 'saveVideo')
    .mockReturnValue(new Promise((resolve) => (finishSave = resolve)))

  await fireEvent.press(button)
  await fireEvent.press(button)
  await act(finishSave)

  await screen.findByRole('button', { name: 'Saved' })
  expect(saveVideo).toHaveBeenCalledTimes(1)
})

test('Share opens the share sheet with the video', async () => {
  const { services } = await renderFinish()

  await pressControl('Share')

  await waitFor(() =>
    expect(services.controls.sharedPaths).toEqual([
      expect.stringMatching(/^cache\/.*\/hookline-ad-1\.mp4$/),
    ])
  )
})

test('Cancel aborts the export request', async () => {
  const context = createTestContext()
  interceptRequests(
    context,
    'POST /ads',
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal?.addEventListener?.('abort', reject)
      )
  )
  await renderFinish({}, context)
  await pressControl('Save to Photos')

  await pressControl('Cancel')

  expect(
    await screen.findByRole('button', { name: 'Save to Photos' })
  ).toBeEnabled()
})

test('a full disk is reported', async () => {
  const { services } = await renderFinish()
  jest.spyOn(services.files, 'download').mockRejectedValue(new DiskFullError())

  await pressControl('Save to Photos')

  expect(
    await screen.findByText(/Your phone is out of storage/)
  ).toBeOnTheScreen()
})

test('a denied photo library shows the settings banner', async () => {
  const context = createTestContext()
  context.services.controls.setPermission('photoLibrary', 'denied')

  await renderFinish({}, context)

  expect(
    await screen.findByRole('button', { name: 'Open settings' })
  ).toBeOnTheScreen()
})

test('an AI caption fills the caption box', async () => {
  await renderFinish()

  await pressControl('AI caption, 1 credit')

  expect(await screen.findByDisplayValue(/Meet Morning Mug/)).toBeOnTheScreen()
})

test('a caption that an AI caption replaced can be brought back', async () => {
  await renderFinish({ caption: 'My own words' })
  await pressControl('AI caption, 1 credit')

  await pressControl('Bring back the previous caption')

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('My own words')
})

test('a caption typed offline is sent after a reconnect', async () => {
  const { services, ad } = await renderFinish()
  await act(() => services.controls.setOnline(false))
  await userEvent.paste(screen.getByLabelText('Caption'), 'Fresh from the kiln')

  await act(() => services.controls.setOnline(true))

  await waitFor(() => expect(ad.caption).toBe('Fresh from the kiln'))
})

test('Copy puts the caption on the clipboard', async () => {
  const { services } = await renderFinish({ caption: 'Fresh from the kiln' })

  await pressControl('Copy caption')

  expect(services.controls.getClipboardText()).toBe('Fresh from the kiln')
})

import type { Project } from '@/api/generated/model'
import { buildRenderReminders } from './buildRenderReminders'

const PROJECT = {
  id: 'project-1',
  product_name: 'Morning Mug',
  estimated_finish_at: '1970-01-01T00:01:00Z',
  ads: [
    { id: 'ad-1', state: 'ready' },
    { id: 'ad-2', state: 'rendering' },
  ],
} as Project

test('is due at the estimated finish', () => {
  const [reminder] = buildRenderReminders([PROJECT], 0)

  expect(reminder.deliverAtMs).toBe(60_000)
})

test('stays in the future when the estimate has passed', () => {
  const [reminder] = buildRenderReminders([PROJECT], 90_000)

  expect(reminder.deliverAtMs).toBe(100_000)
})

test('targets the first ad that is still running', () => {
  const [reminder] = buildRenderReminders([PROJECT], 0)

  expect(reminder.target).toEqual({ projectId: 'project-1', adId: 'ad-2' })
})

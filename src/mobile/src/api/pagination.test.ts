import { truncateCachedPages } from './pagination'
import { queryClient } from './queryClient'

const QUERY_KEY = ['/items']

afterEach(() => queryClient.clear())

test('a long cached list keeps its first four pages', () => {
  const pages = [1, 2, 3, 4, 5, 6]
  queryClient.setQueryData(QUERY_KEY, { pages, pageParams: pages })

  truncateCachedPages(QUERY_KEY)

  expect(queryClient.getQueryData(QUERY_KEY)).toEqual({
    pages: [1, 2, 3, 4],
    pageParams: [1, 2, 3, 4],
  })
})

test('a short cached list stays invalidated', async () => {
  queryClient.setQueryData(QUERY_KEY, { pages: [1], pageParams: [1] })
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY })

  truncateCachedPages(QUERY_KEY)

  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true)
})

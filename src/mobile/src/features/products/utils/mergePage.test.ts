import { EMPTY_PRODUCT_VALUES } from '../productValues'
import { isOtherProductPage, mergePage } from './mergePage'

const MUG_TEXT = {
  source_url: 'https://example.com/mug',
  name: 'Mug',
  description: 'A mug.',
  price_text: '$24',
}
const MUG_PAGE = { ...MUG_TEXT, image_url: null, suggested_key_points: [] }
const MUG_VALUES = { ...EMPTY_PRODUCT_VALUES, ...MUG_TEXT }
const BOWL_PAGE = {
  ...MUG_PAGE,
  source_url: 'https://example.com/bowl',
  name: 'Bowl',
  price_text: null,
}

test('text from the previous page is no edit', () => {
  const merge = mergePage(MUG_VALUES, BOWL_PAGE, MUG_PAGE)

  expect(merge.overwrittenFields).toEqual([])
})

test("a page without a price clears the previous page's price", () => {
  const merge = mergePage(MUG_VALUES, BOWL_PAGE, MUG_PAGE)

  expect(merge.keepingEdits.price_text).toBe('')
})

test('a page without a price leaves a typed price', () => {
  const merge = mergePage(
    { ...MUG_VALUES, price_text: '$19' },
    BOWL_PAGE,
    MUG_PAGE
  )

  expect(merge.replacingEdits.price_text).toBe('$19')
})

test('reports an edited field that the page would change', () => {
  const merge = mergePage(
    { ...MUG_VALUES, name: 'Teal Mug' },
    MUG_PAGE,
    MUG_PAGE
  )

  expect(merge.overwrittenFields).toEqual(['name'])
})

test.each([
  ['another link and name', MUG_VALUES, true],
  ['the same link', { ...MUG_VALUES, source_url: BOWL_PAGE.source_url }, false],
  ['the same name', { ...MUG_VALUES, name: 'Bowl' }, false],
  ['no link', { ...MUG_VALUES, source_url: '' }, false],
])('compares a page to a product with %s', (_description, values, expected) => {
  expect(isOtherProductPage(values, BOWL_PAGE)).toBe(expected)
})

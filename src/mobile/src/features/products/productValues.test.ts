import { config } from '../../../dev/api/records'
import { buildProductSchema, EMPTY_PRODUCT_VALUES } from './productValues'

const schema = buildProductSchema(config.limits)

test('trims the text and drops blank key points', () => {
  const values = schema.parse({
    ...EMPTY_PRODUCT_VALUES,
    name: ' Mug ',
    key_points: [' ', 'Glazed '],
  })

  expect(values).toMatchObject({ name: 'Mug', key_points: ['Glazed'] })
})

test('joins the lines of a pasted name', () => {
  const values = schema.parse({ ...EMPTY_PRODUCT_VALUES, name: 'Teal\r\nMug' })

  expect(values.name).toBe('Teal Mug')
})

test.each([
  ['only spaces', '   ', false],
  ['120 letters', 'a'.repeat(120), true],
  ['120 emoji', '🫖'.repeat(120), true],
  ['121 letters', 'a'.repeat(121), false],
])('validates a name of %s', (_description, name, expected) => {
  expect(schema.safeParse({ ...EMPTY_PRODUCT_VALUES, name }).success).toBe(
    expected
  )
})

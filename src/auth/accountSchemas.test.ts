import { displayNameSchema, emailSchema, optionalPasswordSchema } from './accountSchemas'

const getMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message

test('an email address is trimmed and lower-cased', () => {
  expect(emailSchema.parse(' Student@Example.COM ')).toBe('student@example.com')
})

test('an empty optional password means none', () => {
  expect(optionalPasswordSchema.parse('')).toBeNull()
})

test('a password keeps its spaces', () => {
  expect(optionalPasswordSchema.parse(' two words ')).toBe(' two words ')
})

test.each([
  ['student@example', 'Enter an address like name@college.edu.', emailSchema],
  ['seven77', 'Use at least 8 characters.', optionalPasswordSchema],
  ['48102755', 'Add a letter or a symbol.', optionalPasswordSchema],
  ['   ', 'Enter your name.', displayNameSchema],
  ['x'.repeat(61), 'Use at most 60 characters.', displayNameSchema],
])('%j is refused with %j', (input, expectedMessage, schema) => {
  expect(getMessage(schema, input)).toBe(expectedMessage)
})

import { createDraft, validateDraft } from './profileDraft'

const LOGIN = { username: 'user', password: 'secret', totpSecret: '' }

function validateFields(changes) {
  return validateDraft({ ...createDraft(undefined, []), url: 'chat.example.com', ...changes })
}

function validateLogin(changes) {
  return validateFields({ autoLogin: true, login: { ...LOGIN, ...changes } })
}

it.each([
  ['', 'chat.example.com'],
  ['   ', 'chat.example.com'],
  ['  My\nserver ', 'My server'],
  ['🏠'.repeat(40), '🏠'.repeat(40)],
])('saves the name %j as %j', (name, expectedName) => {
  expect(validateFields({ name }).fields.name).toBe(expectedName)
})

it('shortens a long host that stands in for the name', () => {
  expect(validateFields({ url: `${'a'.repeat(50)}.example.com` }).fields.name).toHaveLength(40)
})

it('refuses a name of 41 characters', () => {
  expect(validateFields({ name: 'a'.repeat(41) }).errors.name).toContain('at most 40')
})

it('trims the username and leaves the password as typed', () => {
  const { credential } = validateLogin({ username: ' user\n', password: ' secret ' })

  expect(credential).toEqual({ username: 'user', password: ' secret ', totpSecret: null })
})

it('normalizes a pasted secret', () => {
  expect(validateLogin({ totpSecret: 'gezd gnbv-gy3t qojq' }).credential.totpSecret).toBe(
    'GEZDGNBVGY3TQOJQ',
  )
})

it.each([
  ['username', '  ', 'Enter your email or username'],
  ['password', '', 'Enter your password'],
  ['password', 'a'.repeat(257), 'at most 256'],
  ['totpSecret', '482 913', 'one-time code'],
])('names the cause of an invalid %s (case %#)', (fieldName, value, expectedText) => {
  expect(validateLogin({ [fieldName]: value }).errors[fieldName]).toContain(expectedText)
})

it('ignores the login fields while auto-login is off', () => {
  expect(validateFields({ login: { ...LOGIN, totpSecret: '?' } }).credential).toBeNull()
})

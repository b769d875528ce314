import { toSafeFileName } from './safeFileName'

it.each([
  ['Reise nach Köln 🚗.md', 'Reise nach Köln 🚗.md'],
  ['../../secrets.json', '_.._secrets.json'],
  ['a\\b:c?.txt', 'a_b_c_.txt'],
  ['line\nbreak.txt', 'line_break.txt'],
  ['photo\u202egnp.apk', 'photo_gnp.apk'],
  ['.env', 'download.env'],
  ['..', 'download'],
  ['', 'download'],
])('converts %j to %j', (fileName, expectedName) => {
  expect(toSafeFileName(fileName)).toBe(expectedName)
})

it('truncates a long name to 255 bytes and keeps its extension', () => {
  expect(toSafeFileName(`${'🚗'.repeat(300)}.json`)).toBe(`${'🚗'.repeat(60)}.json`)
})

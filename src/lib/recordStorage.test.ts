import { z } from 'zod/v3'

import { createFakeStorage } from '../../dev/fakes/fakeStorage'

import { createRecordStorage } from './recordStorage'

const FORMAT = { version: 1, schema: z.object({ count: z.number() }) }
const NEWER_RECORD = '{"version":2,"data":{"total":1}}'

function createRecords(values = {}) {
  const storage = createFakeStorage()
  for (const [key, value] of Object.entries(values)) storage.values.set(key, value)
  const problems = []
  return {
    storage,
    problems,
    records: createRecordStorage(storage, (problem) => problems.push(problem)),
  }
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation())

it('reads a record that was written', async () => {
  const { records } = createRecords()

  await records.writeRecord('item', FORMAT, { count: 3 })

  expect(await records.readRecord('item', FORMAT)).toEqual({ count: 3 })
})

it.each([
  ['malformed JSON', '{"version":1,'],
  ['a schema violation', '{"version":1,"data":{"count":"three"}}'],
  ['a newer version', NEWER_RECORD],
])('preserves a record with %s under a recovery key', async (_, text) => {
  const { records, storage } = createRecords({ item: text })

  await records.readRecord('item', FORMAT)

  expect(Object.fromEntries(storage.values)).toEqual({ item: text, 'recovery/item/0': text })
})

it('reports a corrupt record once', async () => {
  const { records, problems } = createRecords({ item: '{' })

  await records.readRecord('item', FORMAT)
  await records.readRecord('item', FORMAT)

  expect(problems).toEqual(['corrupt'])
})

it('keeps an earlier recovery copy when the record is corrupted again', async () => {
  const { records, storage } = createRecords({ item: '[', 'recovery/item/0': '{' })

  await records.readRecord('item', FORMAT)

  expect([storage.values.get('recovery/item/0'), storage.values.get('recovery/item/1')]).toEqual([
    '{',
    '[',
  ])
})

it('reports a record of a newer version', async () => {
  const { records, problems } = createRecords({ item: NEWER_RECORD })

  await records.readRecord('item', FORMAT)

  expect(problems).toEqual(['newerVersion'])
})

it('refuses to overwrite a record of a newer version', async () => {
  const { records } = createRecords({ item: NEWER_RECORD })
  await records.readRecord('item', FORMAT)

  await expect(records.writeRecord('item', FORMAT, { count: 1 })).rejects.toThrow('write-protected')
})

it('refuses to overwrite a record that could not be read', async () => {
  const { records, storage } = createRecords()
  storage.failsReads = true
  await records.readRecord('item', FORMAT)

  await expect(records.writeRecord('item', FORMAT, { count: 1 })).rejects.toThrow('write-protected')
})

it('lists the readable records beside a corrupt one', async () => {
  const { records } = createRecords({ 'item/a': '{', 'item/b': '{"version":1,"data":{"count":2}}' })

  expect(await records.readRecords('item/', FORMAT)).toEqual([{ count: 2 }])
})

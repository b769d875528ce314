import { createHttpSpeechProvider } from './httpSpeechProvider'

const CONFIG = {
  baseUrl: 'https://speech.earshot.test/v1',
  apiKey: 'key-1',
  model: 'model-1',
  voice: 'voice-1',
  speed: 1.25,
}
const { signal } = new AbortController()

function createFetch({ status = 200, contentType = 'audio/mpeg', bytes = [1, 2, 3] } = {}) {
  return jest.fn().mockResolvedValue({
    status,
    ok: status === 200,
    headers: new Map([['Content-Type', contentType]]),
    arrayBuffer: async () => new Uint8Array(bytes).buffer,
  })
}

function speakSentence(fetch: jest.Mock) {
  return createHttpSpeechProvider(fetch, CONFIG).speak('Hello.', signal)
}

it('posts the sentence with the bearer key', async () => {
  const fetch = createFetch()

  await speakSentence(fetch)

  expect(fetch.mock.calls).toMatchObject([
    [
      'https://speech.earshot.test/v1/audio/speech',
      {
        method: 'POST',
        headers: { Authorization: 'Bearer key-1' },
        body: '{"model":"model-1","input":"Hello.","voice":"voice-1","speed":1.25}',
        signal,
      },
    ],
  ])
})

it('sends no cookies and follows no redirect', async () => {
  const fetch = createFetch()

  await speakSentence(fetch)

  expect(fetch.mock.calls[0][1]).toMatchObject({ credentials: 'omit', redirect: 'manual' })
})

it.each(['audio/wav', 'application/octet-stream', ''])(
  'returns a body of type "%s" as the clip',
  async (contentType) => {
    expect(await speakSentence(createFetch({ contentType }))).toEqual({
      mimeType: contentType,
      bytes: new Uint8Array([1, 2, 3]),
    })
  },
)

it.each([
  [{ status: 307 }, 'notFound'],
  [{ status: 400 }, 'badRequest'],
  [{ status: 401 }, 'unauthorized'],
  [{ status: 404 }, 'notFound'],
  [{ status: 429 }, 'rateLimited'],
  [{ status: 503 }, 'serverError'],
  [{ contentType: 'text/html' }, 'notAudio'],
  [{ bytes: [] }, 'notAudio'],
])('rejects the response %j with reason %s', async (response, reason) => {
  await expect(speakSentence(createFetch(response))).rejects.toMatchObject({ reason })
})

it('rejects a network failure with reason unreachable', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('network request failed'))

  await expect(speakSentence(fetch)).rejects.toMatchObject({ reason: 'unreachable' })
})

import { createFakeServices } from '../../../dev/fakes/fakeServices'

import { checkServer } from './serverCheck'

const serverUrl = 'https://example.com/chat'
const CONFIG = '{"appTitle":"LibreChat","emailLoginEnabled":true}'

function createServices(status, body, url = `${serverUrl}/api/config`) {
  const services = createFakeServices()
  services.fetch.handleRequest = async () => ({ status, url, text: async () => body })
  return services
}

it.each([
  [200, CONFIG, 'found'],
  [200, '<!doctype html>', 'notLibreChat'],
  [200, '{"name":"Another chat"}', 'notLibreChat'],
  [401, 'Unauthorized', 'notLibreChat'],
  [502, 'Bad Gateway', 'unreachable'],
])('reads status %i with body %s as %s', async (statusCode, body, status) => {
  expect(await checkServer(createServices(statusCode, body), serverUrl)).toEqual({ status })
})

it('reports the address that a redirect led to', async () => {
  const services = createServices(200, CONFIG, 'https://www.example.com/chat/api/config')

  expect(await checkServer(services, serverUrl)).toEqual({
    status: 'moved',
    url: 'https://www.example.com/chat',
  })
})

it('sends no cookies', async () => {
  const services = createServices(200, CONFIG)

  await checkServer(services, serverUrl)

  expect(services.fetch.requests[0].init.credentials).toBe('omit')
})

it('reports a server as unreachable after the 8 s timeout', async () => {
  const services = createFakeServices()
  services.fetch.handleRequest = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject))

  const result = checkServer(services, serverUrl)
  await services.scheduler.advanceTime(8_000)

  expect(await result).toEqual({ status: 'unreachable' })
})

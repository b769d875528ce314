import { createFakeServices } from '../dev/fakes/fakeServices'

import { createApp } from './createApp'

function createServicesWithBrokenCarDisplay() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  const services = createFakeServices()
  services.carDisplay.showModel = () => {
    throw new Error('showModel failed')
  }
  return services
}

it('finishes loading when a native module throws at launch', async () => {
  const app = createApp(createServicesWithBrokenCarDisplay())

  await expect(app.whenLoaded).resolves.toBeUndefined()
})

import { waitFor } from '@testing-library/react-native'

import { launchTestApp } from './support/launchTestApp'
import { startTestServer } from './support/testLifecycle'

async function typeQuestion(question) {
  const server = await startTestServer({ tokenIntervalMs: 0 })
  const testApp = await launchTestApp({
    profiles: [{ name: 'Home', url: server.url, sessionCookie: server.createSessionCookie() }],
  })
  const page = await testApp.findPage('Home')
  await page.getByTestId('text-input').fill(question)
  await page.getByTestId('send-button').click()
  await page.getByText('write to the administrator').waitFor()
  await page.getByTestId('send-button').waitFor()
  return { ...testApp, server, page }
}

it('opens an outside link in the system browser', async () => {
  const { page, server, services } = await typeQuestion('Where is the help?')

  await page.getByRole('link', { name: 'help page' }).click()

  await waitFor(() =>
    expect(services.system.openedUrls).toEqual([`${server.identityProviderUrl}/help`]),
  )
})

it('hands a mail link to the system', async () => {
  const { page, services } = await typeQuestion('Where is the help?')

  await page.getByRole('link', { name: 'write to the administrator' }).click()

  await waitFor(() => expect(services.system.openedUrls).toEqual(['mailto:admin@earshot.test']))
})

it('hands a conversation export to the share sheet', async () => {
  const { page, services } = await typeQuestion('Where is the help? 🙋')

  await page.getByLabel('More options').click()
  await page.getByText('Export conversation').click()

  await waitFor(() => expect(services.webHost.sharedFiles).toHaveLength(1))
  const [{ base64Content }] = services.webHost.sharedFiles
  expect(Buffer.from(base64Content, 'base64').toString()).toContain('Where is the help? 🙋')
})

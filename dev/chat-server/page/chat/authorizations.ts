import { requestWithXhr } from '../api'
import { createElement } from '../dom'
import { showToast } from '../toast'

const STATUS_POLL_INTERVAL_MS = 500

type Flow = { oauthUrl: string; flowId: string }

/** An MCP authorization opens through a scripted click on a temporary link, with no opener. */
export async function authorizeMcpServer(signal: AbortSignal): Promise<void> {
  const flow = await startFlow('calendar')
  if (!flow) return
  const link = createElement('a', {
    href: flow.oauthUrl,
    target: '_blank',
    rel: 'noopener noreferrer',
  })
  document.body.append(link)
  link.click()
  link.remove()
  if (await waitForFlow(flow, signal)) showToast('Calendar is authorized.')
}

/** A connected account opens a blank window in the click's task, and navigates it later. */
export async function connectAccount(signal: AbortSignal): Promise<void> {
  const popup = window.open('', '_blank')
  if (!popup) return showToast('The sign-in window was blocked.')
  const flow = await startFlow('drive')
  if (!flow) return popup.close()
  popup.opener = null
  popup.location.href = flow.oauthUrl
  if (await waitForFlow(flow, signal)) showToast('Your account is connected.')
}

async function startFlow(serverName: string): Promise<Flow | null> {
  const result = await requestWithXhr<Flow>('POST', `api/mcp/${serverName}/reinitialize`)
  if (!result.body) showToast(result.errorMessage)
  return result.body
}

async function waitForFlow({ flowId }: Flow, signal: AbortSignal): Promise<boolean> {
  while (!signal.aborted) {
    await new Promise((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS))
    const path = `api/mcp/oauth/status/${flowId}`
    const { body } = await requestWithXhr<{ completed: boolean }>('GET', path)
    if (body?.completed) return true
  }
  return false
}

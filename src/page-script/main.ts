import { logError } from '@/lib/logError'

import { postEvent } from './bridge'
import { CommandError } from './commandError'
import { monitorConnection } from './connection'
import { interceptDownloads } from './downloads'
import { reportLoginOutcomes, submitLogin, submitTotpCode } from './librechat/login'
import { createPageState } from './librechat/pageState'
import { listPrompts } from './librechat/prompts'
import { getHealthUrl } from './librechat/routes'
import { createSession } from './librechat/session'
import { createTurns } from './librechat/turns'
import { interceptBlankPopups } from './popups'
import type { CommandEnvelope, PageCommand } from './protocol'
import { observeRequests } from './requestObserver'
import { createZoom } from './zoom'

declare global {
  interface Window {
    runEarshotCommand?: (envelope: CommandEnvelope) => void
  }
}

function startPageScript(): void {
  observeRequests()
  const session = createSession()
  const pageState = createPageState(session)
  const turns = createTurns(session, pageState)
  const zoom = createZoom()

  reportLoginOutcomes()
  monitorConnection(getHealthUrl)
  interceptDownloads()
  interceptBlankPopups()

  async function runCommand(command: PageCommand): Promise<void> {
    switch (command.type) {
      case 'setZoom':
        return zoom.setPercent(command.zoomPercent)
      case 'submitLogin':
        return submitLogin(command.username, command.password)
      case 'submitTotpCode':
        return submitTotpCode(command.code)
      case 'submitQuestion':
        return turns.submitQuestion(command.turnId, command.text)
      case 'stopAnswer':
        return turns.stopAnswer(command.turnId)
      case 'startNewChat':
        return turns.startNewChat()
      case 'listPrompts':
        pageState.assertSignedIn()
        return listPrompts(session)
      case 'ping':
        return
    }
  }

  window.runEarshotCommand = ({ commandId, documentId, command }) => {
    if (documentId !== pageState.getDocumentId()) return
    runCommand(command).then(
      () => postEvent({ type: 'commandCompleted', commandId }),
      (error: unknown) => {
        if (!(error instanceof CommandError)) logError(error)
        const reason = error instanceof CommandError ? error.reason : 'requestFailed'
        postEvent({ type: 'commandFailed', commandId, reason })
      },
    )
  }
}

if (!window.runEarshotCommand) startPageScript()

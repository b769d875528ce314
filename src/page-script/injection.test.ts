import { runInNewContext } from 'node:vm'

import { createCommandScript } from './injection'
import type { CommandEnvelope } from './protocol'

const ORIGIN = 'https://chat.earshot.test'

const envelope: CommandEnvelope = {
  commandId: '1',
  documentId: 'document',
  command: { type: 'submitLogin', username: 'alex', password: `"'\`\\ </script> \${1} \u2028 🔑` },
}

function runCommandScript({ origin = ORIGIN, isTopFrame = true }) {
  const runEarshotCommand = jest.fn()
  const readGlobal = jest.fn(() => runEarshotCommand)
  const window = Object.defineProperty({}, 'runEarshotCommand', { get: readGlobal })
  const globals = { window, top: isTopFrame ? window : {}, location: { origin } }
  runInNewContext(createCommandScript(ORIGIN, envelope), globals)
  return { runEarshotCommand, readGlobal }
}

it('passes the envelope as data', () => {
  expect(runCommandScript({}).runEarshotCommand).toHaveBeenCalledWith(envelope)
})

it('reads no global of the page on another origin', () => {
  expect(runCommandScript({ origin: `${ORIGIN}:8443` }).readGlobal).not.toHaveBeenCalled()
})

it('reads no global of the page in a frame', () => {
  expect(runCommandScript({ isTopFrame: false }).readGlobal).not.toHaveBeenCalled()
})

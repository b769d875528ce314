import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { setTimeout } from 'node:timers/promises'

import { METRO_PORT, METRO_URL } from './addresses'

const STATUS_POLL_INTERVAL_MS = 250

const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Without it, the CLI downloads the debugger's window and announces itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
}

export async function isMetroRunning(): Promise<boolean> {
  const response = await fetch(`${METRO_URL}/status`).catch(() => null)
  return (await response?.text()) === 'packager-status:running'
}

/** Runs `expo start` on the dev project and resolves once it serves requests. */
export async function startMetro({ stdio, env }: SpawnOptions): Promise<ChildProcess> {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', String(METRO_PORT)],
    { stdio, env: { ...process.env, ...env, ...OFFLINE_ENVIRONMENT } },
  )
  process.once('exit', () => metro.kill())

  while (!(await isMetroRunning())) {
    if (metro.exitCode !== null) throw new Error(`expo start exited with code ${metro.exitCode}`)
    await setTimeout(STATUS_POLL_INTERVAL_MS)
  }
  return metro
}

import { readLiveSettings } from './liveSettings'

/** Fails the run with one message, instead of a timeout in every test. */
export default async function checkLiveServer(): Promise<void> {
  const healthUrl = `${readLiveSettings().url}/health`
  const response = await fetch(healthUrl, { redirect: 'manual' }).catch(() => null)
  if (!response?.ok) throw new Error(`LibreChat does not answer at ${healthUrl}. Is it running?`)
}

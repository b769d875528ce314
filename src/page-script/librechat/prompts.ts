import { MAX_TEXT_LENGTH, postEvent } from '../bridge'
import { CommandError } from '../commandError'
import type { PageEvent } from '../protocol'

import { toObject, toObjects, toText } from './json'
import { PROMPTS_API, USER_API } from './routes'
import type { Session } from './session'

type Prompt = Extract<PageEvent, { type: 'promptsListed' }>['prompts'][number]

export async function listPrompts(session: Session): Promise<void> {
  const user = toObject(await readJson(await session.fetchRoute(USER_API)))
  const userName = toText(user.name) || toText(user.username)

  const response = await session.fetchRoute(PROMPTS_API)
  // 403: the user's role may not use prompts.
  const groups = response.status === 403 ? [] : await readJson(response)
  if (!Array.isArray(groups)) throw new CommandError('requestFailed')

  const prompts = toObjects(groups)
    .map((group) => ({
      id: toText(group._id),
      title: toText(group.name),
      text: toText(toObject(group.productionPrompt).prompt),
    }))
    .filter(({ text }) => text !== '' && text.length <= MAX_TEXT_LENGTH)
  for (const chunk of splitIntoChunks(prompts)) {
    postEvent({ type: 'promptsListed', userName, prompts: chunk })
  }
}

function readJson(response: Response): Promise<unknown> {
  if (!response.ok) throw new CommandError('requestFailed')
  return response.json()
}

/** Returns one empty chunk for an empty list. */
function splitIntoChunks(prompts: Prompt[]): Prompt[][] {
  let chunk: Prompt[] = []
  let chunkLength = 0
  const chunks = [chunk]
  for (const prompt of prompts) {
    const promptLength = JSON.stringify(prompt).length
    if (chunk.length > 0 && chunkLength + promptLength > MAX_TEXT_LENGTH) {
      chunk = []
      chunkLength = 0
      chunks.push(chunk)
    }
    chunk.push(prompt)
    chunkLength += promptLength
  }
  return chunks
}

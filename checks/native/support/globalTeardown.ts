import fs from 'node:fs'

import { getOutputPath } from './commands'

export default function globalTeardown(): void {
  fs.rmSync(getOutputPath('.'), { recursive: true, force: true })
}

import fs from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from './commands'

export function readSourceFile(filePath: string): string {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
}

/** The repository-relative paths under `directory` that match `pattern`, without Gradle's output. */
export function listSourceFiles(directory: string, pattern: RegExp): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .map((filePath) => path.join(directory, filePath))
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('/android/build/'))
}

import fs from 'node:fs'

import { XML } from 'expo/config-plugins'

import { getOutputPath, runNode } from './support/commands'
import { listSourceFiles, readSourceFile } from './support/sourceFiles'

// A child process: tree-sitter loads through import(), which Jest's module system rejects.
// --liftoff-only skips V8's optimizing compiler, which is very slow on these grammars.
function findSyntaxErrors(grammar: string, filePaths: string[]) {
  const scriptPath = require.resolve('./support/printSyntaxErrors.ts')
  return runNode(['--liftoff-only', '--import', 'tsx', scriptPath, grammar, ...filePaths])
}

describe.each([
  { grammar: 'swift', pattern: /\.swift$/ },
  { grammar: 'kotlin', pattern: /\.kt$/ },
])('$grammar', ({ grammar, pattern }) => {
  it('has no syntax error in any source file', async () => {
    const filePaths = ['modules', 'plugins', 'targets'].flatMap((directory) =>
      listSourceFiles(directory, pattern),
    )

    expect(filePaths).not.toEqual([])
    expect(await findSyntaxErrors(grammar, filePaths)).toBe('')
  })

  it('reports a missing brace', async () => {
    const filePath = getOutputPath(`missing-brace.${grammar}`)
    fs.writeFileSync(filePath, 'class Broken {\n')

    expect(await findSyntaxErrors(grammar, [filePath])).toContain(filePath)
  })
})

it('has well-formed XML in every Android manifest and resource', async () => {
  for (const filePath of listSourceFiles('modules', /\.xml$/)) {
    await expect(XML.parseXMLAsync(readSourceFile(filePath))).resolves.toBeDefined()
  }
})

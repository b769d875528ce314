import path from 'node:path'

import { ROOT_DIRECTORY, runNode } from './support/commands'
import { listSourceFiles, readSourceFile } from './support/sourceFiles'

const MODULE_NAMES = ['billing', 'car', 'shortcuts', 'voice-session', 'web-host']

function readModuleSources(moduleName: string, pattern: RegExp) {
  return listSourceFiles(`modules/${moduleName}`, pattern).map(readSourceFile).join('\n')
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/'))
}

describe.each(['apple', 'android'])('autolinking for %s', (platform) => {
  let resolvedJson: string

  beforeAll(async () => {
    const scriptPath = require.resolve('expo/bin/autolinking')
    resolvedJson = await runNode([scriptPath, 'resolve', '--platform', platform, '--json'])
  })

  it.each(MODULE_NAMES)('links modules/%s', (moduleName) => {
    expect(resolvedJson).toContain(path.join(ROOT_DIRECTORY, 'modules', moduleName, path.sep))
  })
})

describe.each(MODULE_NAMES)('modules/%s', (moduleName) => {
  const config = JSON.parse(readSourceFile(`modules/${moduleName}/expo-module.config.json`))

  it('defines each Swift class that its config names', () => {
    const classNames = [...config.apple.modules, ...(config.apple.appDelegateSubscribers ?? [])]

    const definedNames = listMatches(readModuleSources(moduleName, /\.swift$/), /class (\w+)/g)

    expect(definedNames).toEqual(expect.arrayContaining(classNames))
  })

  it('has a Kotlin file for each class that its config names', () => {
    const expectedPaths = config.android.modules.map((className: string) =>
      expect.stringContaining(`/${className.replaceAll('.', '/')}.kt`),
    )

    expect(listSourceFiles(`modules/${moduleName}`, /\.kt$/)).toEqual(
      expect.arrayContaining(expectedPaths),
    )
  })

  it('defines each Android resource that it references', () => {
    const kotlin = readModuleSources(moduleName, /\.kt$/)
    const xml = readModuleSources(moduleName, /\.xml$/)
    const filePaths = listSourceFiles(`modules/${moduleName}`, /\/res\//).join('\n')
    const definitions = [
      ...listMatches(filePaths, /\/res\/([a-z]+)[\w-]*\/(\w+)\./g),
      ...listMatches(xml, /<(string|color|dimen|style) name="(\w+)"/g),
      ...listMatches(xml, /"@\+(id)\/(\w+)"/g),
    ]

    const references = [
      ...listMatches(kotlin, /(?<![\w.])R\.(\w+)\.(\w+)/g),
      ...listMatches(xml, /[">]@([a-z]+)\/(\w+)["<]/g),
    ]

    expect(references.filter((reference) => !definitions.includes(reference))).toEqual([])
  })
})

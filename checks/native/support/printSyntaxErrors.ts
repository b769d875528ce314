import fs from 'node:fs'

import { Language, type Node, Parser } from 'web-tree-sitter'

function findErrorLines(node: Node): number[] {
  if (!node.hasError) return []
  const childLines = node.children.flatMap((child) => (child ? findErrorLines(child) : []))
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1]
}

/** Prints `<path>:<line>` for each syntax error. `grammar` is `swift` or `kotlin`. */
async function printSyntaxErrors([grammar, ...filePaths]: string[]): Promise<void> {
  await Parser.init()
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`)
  const parser = new Parser().setLanguage(await Language.load(grammarPath))
  for (const filePath of filePaths) {
    const tree = parser.parse(fs.readFileSync(filePath, 'utf8'))
    if (!tree) throw new Error(`tree-sitter returned no tree for ${filePath}`)
    for (const line of findErrorLines(tree.rootNode)) console.log(`${filePath}:${line}`)
  }
}

void printSyntaxErrors(process.argv.slice(2))

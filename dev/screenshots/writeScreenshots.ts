// Usage: npm run screenshots -- [filter] [--variants light,dark,small,tablet,landscape,large-text]
// `filter` is a regular expression for `<file>-<state>`. `--variants all` selects every variant.
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import type { Browser } from 'playwright-core'

import { launchChromium } from '../chromium'
import { isMetroRunning, startMetro } from '../metro'

import { captureFixtures } from './captureFixtures'
import { createContactSheets } from './createContactSheets'
import { VARIANTS } from './variants'

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots')

async function writeVariant(browser: Browser, variantName: string, filter: RegExp): Promise<void> {
  const variant = VARIANTS[variantName]
  if (!variant) throw new Error(`variant ${variantName} is not one of ${Object.keys(VARIANTS)}`)
  const screenshots = await captureFixtures(browser, variant, filter)
  if (screenshots.length === 0) throw new Error(`filter ${filter} matches no fixture`)

  const variantDirectory = path.join(OUTPUT_DIRECTORY, variantName)
  await mkdir(path.join(variantDirectory, 'sheets'), { recursive: true })
  for (const { fileName, stateName, png } of screenshots) {
    await writeFile(path.join(variantDirectory, `${fileName}-${stateName}.png`), png)
  }

  for (const fileName of new Set(screenshots.map((screenshot) => screenshot.fileName))) {
    const fileScreenshots = screenshots.filter((screenshot) => screenshot.fileName === fileName)
    const sheets = await createContactSheets(browser, fileScreenshots, variant.viewport)
    for (const [index, sheet] of sheets.entries()) {
      const sheetPath = path.join(variantDirectory, 'sheets', `${fileName}-${index + 1}.png`)
      await writeFile(sheetPath, sheet)
      console.log(path.relative(process.cwd(), sheetPath))
    }
  }
}

async function writeScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string', default: 'light,dark' } },
  })
  const variantNames =
    values.variants === 'all' ? Object.keys(VARIANTS) : values.variants.split(',')
  const filter = new RegExp(positionals[0] ?? '', 'i')

  const metro = (await isMetroRunning())
    ? null
    : await startMetro({ stdio: ['ignore', 'ignore', 'inherit'] })
  const browser = await launchChromium()
  try {
    for (const variantName of variantNames) await writeVariant(browser, variantName, filter)
  } finally {
    await browser.close()
    metro?.kill()
  }
}

writeScreenshots().catch((error: unknown) => {
  console.error(error)
  process.exit(1)
})

import type { Browser } from 'playwright-core'

import type { Screenshot } from './captureFixtures'

const MAX_SHEET_WIDTH = 2000
const MAX_SHEET_HEIGHT = 1400

const STYLES = `
  main { display: inline-grid; gap: 12px; padding: 12px; background: #808080; }
  figure { margin: 0; color: white; font: 14px/24px sans-serif; }
  img { display: block; border-radius: 16px; }
`

/** Lays screenshots side by side with their state names, on as many PNG sheets as they need. */
export async function createContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { width, height }: { width: number; height: number },
): Promise<Buffer[]> {
  const columnCount = Math.min(screenshots.length, Math.floor(MAX_SHEET_WIDTH / width))
  const countPerSheet = columnCount * Math.floor(MAX_SHEET_HEIGHT / height)
  const page = await browser.newPage()
  const sheets: Buffer[] = []

  for (let index = 0; index < screenshots.length; index += countPerSheet) {
    const figures = screenshots.slice(index, index + countPerSheet).map(
      ({ stateName, png }) => `<figure>
        <figcaption>${stateName}</figcaption>
        <img width="${width}" src="data:image/png;base64,${png.toString('base64')}" />
      </figure>`,
    )
    await page.setContent(`<style>${STYLES}</style>
      <main style="grid-template-columns: repeat(${columnCount}, auto)">${figures.join('')}</main>`)
    sheets.push(await page.locator('main').screenshot())
  }
  await page.close()
  return sheets
}

import { readFileSync } from 'node:fs'
import path from 'node:path'

import { launchChromium } from '../dev/chromium'
import { PROFILE_COLORS } from '../src/features/profiles/profileColors'
import { COLORS } from '../src/theme/tokens'

const ROOT_DIRECTORY = path.join(__dirname, '..')
const ANDROID_RESOURCES = 'modules/shortcuts/android/src/main/res'
const PREVIEW_SIZE_DP = 160

interface Image {
  filePath: string
  sizePx: number
  html: string
}

type Scheme = keyof typeof COLORS

function readText(filePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')
}

const markSvg = readText('assets/images/mark.svg')

/** `markScale` is the width of the mark's view box as a fraction of the image's width. */
function createIcon(name: string, color: string, markScale: number, tileStyle = ''): Image {
  return {
    filePath: `assets/images/${name}.png`,
    sizePx: 1024,
    html: `<div style="height: 100vh; display: grid; place-items: center; ${tileStyle}">
      <div style="width: ${markScale * 100}vw; color: ${color}">${markSvg}</div>
    </div>`,
  }
}

function createSplashImage(scheme: Scheme): Image {
  const { primary, inverse } = COLORS[scheme]
  return createIcon(`splash-${scheme}`, inverse, 0.7, `background: ${primary}; border-radius: 28%`)
}

/** The widget picker's picture of layout/widget_card.xml. */
function createWidgetPreview(
  scheme: Scheme,
  widget: { name: string; drawable: string; title: string; subtitle: string },
): Image {
  const colors = COLORS[scheme]
  const drawableXml = readText(`${ANDROID_RESOURCES}/drawable/${widget.drawable}.xml`)
  const pathData = /pathData="(.+?)"/.exec(drawableXml)?.[1]
  const directory = scheme === 'dark' ? 'drawable-night-nodpi' : 'drawable-nodpi'
  return {
    filePath: `${ANDROID_RESOURCES}/${directory}/preview_${widget.name}.png`,
    sizePx: PREVIEW_SIZE_DP * 3,
    html: `<div style="zoom: 3; width: ${PREVIEW_SIZE_DP}px; height: ${PREVIEW_SIZE_DP}px; padding: 6px;
        border-radius: 24px; background: ${colors.chrome}">
      <div style="height: 100%; padding: 12px; border-radius: 18px; background: ${colors.surface};
          display: flex; flex-direction: column">
        <div style="flex: 1; display: flex; justify-content: space-between">
          <svg width="44" height="44" viewBox="-12 -12 48 48">
            <circle cx="12" cy="12" r="24" fill="${PROFILE_COLORS[0][scheme]}" />
            <path d="${pathData}" fill="none" stroke="${colors.inverse}" stroke-width="2"
              stroke-linecap="round" stroke-linejoin="round" />
          </svg>
          <div style="width: 18px; color: ${colors.tertiary}">${markSvg}</div>
        </div>
        <div style="font: 500 15px/20px Geist; color: ${colors.primary}">${widget.title}</div>
        <div style="font: 400 13px/18px Geist; color: ${colors.secondary}">${widget.subtitle}</div>
      </div>
    </div>`,
  }
}

function createFontFace(style: string, weight: number): string {
  const font = readFileSync(path.join(ROOT_DIRECTORY, `assets/fonts/Geist-${style}.ttf`), 'base64')
  return `@font-face { font-family: Geist; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`
}

const pageStyle = `<style>
  * { margin: 0; box-sizing: border-box } svg { display: block }
  ${createFontFace('Regular', 400)} ${createFontFace('Medium', 500)}
</style>`

const widgets = [
  {
    name: 'start_voice_chat',
    drawable: 'launcher_microphone',
    title: 'Start voice chat',
    subtitle: 'Home',
  },
  { name: 'open_profile', drawable: 'symbol_house', title: 'Home', subtitle: 'Tap to talk' },
]

const images = [
  createIcon('icon-light', COLORS.light.inverse, 0.72, `background: ${COLORS.light.primary}`),
  // iOS draws its own background behind the dark icon, and reads the tinted one as grayscale.
  createIcon('icon-dark', COLORS.dark.primary, 0.72),
  createIcon('icon-tinted', '#ffffff', 0.72, 'background: #000000'),
  // A launcher shows the middle two thirds of an adaptive icon.
  createIcon('adaptive-icon', COLORS.light.inverse, 0.45),
  ...(['light', 'dark'] as const).flatMap((scheme) => [
    createSplashImage(scheme),
    ...widgets.map((widget) => createWidgetPreview(scheme, widget)),
  ]),
]

/** Rewrites the committed icons, splash images and Android widget previews. */
async function renderImages(): Promise<void> {
  const browser = await launchChromium()
  try {
    const page = await browser.newPage()
    for (const { filePath, sizePx, html } of images) {
      await page.setViewportSize({ width: sizePx, height: sizePx })
      await page.setContent(`<!doctype html>${pageStyle}${html}`)
      await page.screenshot({ path: path.join(ROOT_DIRECTORY, filePath), omitBackground: true })
    }
  } finally {
    await browser.close()
  }
}

void renderImages()

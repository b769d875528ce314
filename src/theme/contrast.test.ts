import { PROFILE_COLORS } from '@/features/profiles/profileColors'

import { COLORS } from './tokens'

const TEXT_TONES = ['primary', 'secondary', 'tertiary', 'success', 'warning', 'danger']

// The WCAG 2 definitions of relative luminance and contrast ratio.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor) + 0.05, getLuminance(secondColor) + 0.05]
  return Math.max(...luminances) / Math.min(...luminances)
}

describe.each(Object.entries(COLORS))('in the %s appearance', (appearance, colors) => {
  it.each(TEXT_TONES)('%s text has a contrast of 4.5 on the chrome and the surface', (tone) => {
    const ratios = [colors.chrome, colors.surface].map((color) =>
      getContrastRatio(colors[tone], color),
    )

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5)
  })

  it.each(PROFILE_COLORS)('a name on a $label chip has a contrast of 4.5', (profileColor) => {
    expect(getContrastRatio(colors.inverse, profileColor[appearance])).toBeGreaterThanOrEqual(4.5)
  })
})

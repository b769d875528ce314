import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins'

const { assignColorValue } = AndroidConfig.Colors
const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles

/** Replaces AppCompat's teal in alert buttons, text cursors and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, color) => {
  config = withAndroidColors(config, (mod) => {
    mod.modResults = assignColorValue(mod.modResults, { name: 'colorAccent', value: color.light })
    return mod
  })
  config = withAndroidColorsNight(config, (mod) => {
    mod.modResults = assignColorValue(mod.modResults, { name: 'colorAccent', value: color.dark })
    return mod
  })
  return withAndroidStyles(config, (mod) => {
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    })
    return mod
  })
}

export default withAndroidAccentColor

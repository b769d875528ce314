import type { ComponentType } from 'react'

type FixtureModule = { default: Record<string, ComponentType> }

const fixtureModules = require.context('../fixtures', false, /\.tsx$/)

/** Every state of every file in `dev/fixtures`, keyed by `<file>/<state>`. */
export const FIXTURES: Record<string, ComponentType> = Object.fromEntries(
  fixtureModules.keys().flatMap((modulePath) => {
    const fileName = modulePath.slice('./'.length, -'.tsx'.length)
    return Object.entries(fixtureModules<FixtureModule>(modulePath).default).map(
      ([stateName, Fixture]) => [`${fileName}/${stateName}`, Fixture],
    )
  }),
)

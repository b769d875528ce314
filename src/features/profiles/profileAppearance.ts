import type { Profile } from './profile'
import { PROFILE_COLORS } from './profileColors'
import { PROFILE_SYMBOL_NAMES } from './profileSymbols'

/** The first of `options` that occurs least often in `usedValues`. */
function findLeastUsed<Option>(options: Option[], usedValues: Option[]): Option {
  const countUses = (option: Option): number =>
    usedValues.filter((value) => value === option).length
  return options.reduce((best, option) => (countUses(option) < countUses(best) ? option : best))
}

/** The color and the symbol that set a new profile apart from `profiles`. */
export function getNextAppearance(profiles: Profile[]): Pick<Profile, 'color' | 'symbol'> {
  return {
    color: findLeastUsed<string>(
      PROFILE_COLORS.map(({ light }) => light),
      profiles.map(({ color }) => color),
    ),
    symbol: findLeastUsed(
      PROFILE_SYMBOL_NAMES,
      profiles.map(({ symbol }) => symbol),
    ),
  }
}

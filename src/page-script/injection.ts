import { PAGE_SCRIPT_BUNDLE } from './bundle.generated'
import type { CommandEnvelope } from './protocol'

/** The script for every document of a profile's web view. Running it twice has no effect. */
export function createPageScript(serverUrl: string): string {
  return restrictToOrigin(new URL(serverUrl).origin, PAGE_SCRIPT_BUNDLE)
}

export function createCommandScript(origin: string, envelope: CommandEnvelope): string {
  return restrictToOrigin(origin, `window.runEarshotCommand?.(${toLiteral(envelope)})`)
}

/**
 * A page cannot redefine `top`, `window` or `location`, so no foreign code runs before the check.
 * The final `true` gives WebKit a result that it can serialize.
 */
function restrictToOrigin(origin: string, source: string): string {
  return `if(top===window&&location.origin===${toLiteral(origin)})(()=>{${source}})();true;`
}

/** ASCII only, so that no native bridge or HTML parser can alter the value. */
function toLiteral(value: unknown): string {
  return JSON.stringify(value).replace(
    /[<\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  )
}

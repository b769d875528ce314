import { type Context, createContext, useContext } from 'react'

/** A context with no default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null)
  context.displayName = name

  function useRequiredContext(): Value {
    const value = useContext(context)
    if (value === null) throw new Error(`context ${name} has no provider`)
    return value
  }

  return [context, useRequiredContext]
}

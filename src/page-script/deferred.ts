export interface Deferred<Value> {
  promise: Promise<Value>
  resolve(value: Value): void
}

/** `Promise.withResolvers` needs Safari 17.4 or Chrome 119. */
export function createDeferred<Value = void>(): Deferred<Value> {
  let resolvePromise: ((value: Value) => void) | undefined
  const promise = new Promise<Value>((resolve) => {
    resolvePromise = resolve
  })
  return { promise, resolve: (value) => resolvePromise?.(value) }
}

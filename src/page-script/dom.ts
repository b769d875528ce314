/**
 * Observes mutations, because a hidden page has no animation frames and only slow timers.
 * Returns a function that ends the observation.
 */
export function observeDom(listener: () => void): () => void {
  const observer = new MutationObserver(listener)
  observer.observe(document, { childList: true, subtree: true, attributeFilter: ['disabled'] })
  return () => observer.disconnect()
}

/** Resolves with the first truthy result of `getValue`, or with null after `timeoutMs`. */
export async function waitForDom<Value>(
  getValue: () => Value | null | false,
  timeoutMs: number,
): Promise<Value | null> {
  let stopObserving: (() => void) | undefined
  const result = new Promise<Value>((resolve) => {
    const checkValue = (): void => {
      const value = getValue()
      if (value) resolve(value)
    }
    stopObserving = observeDom(checkValue)
    checkValue()
  })
  return withTimeout(result, timeoutMs).finally(stopObserving)
}

/** Resolves with null if `promise` is still pending after `timeoutMs`. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = window.setTimeout(() => resolve(null), timeoutMs)
    promise.then(resolve, reject).finally(() => window.clearTimeout(timer))
  })
}

/** React shadows `value` on the element and ignores an assignment; the prototype's setter works. */
export function setFieldValue(field: HTMLInputElement | HTMLTextAreaElement, value: string): void {
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(field), 'value')?.set?.call(field, value)
  field.dispatchEvent(new Event('input', { bubbles: true }))
}

/** Undoes any focus that the page gives a text area during `task`, so that no keyboard opens. */
export async function runWithoutKeyboard(task: () => Promise<void>): Promise<void> {
  const blurTextArea = ({ target }: Event): void => {
    if (target instanceof HTMLTextAreaElement) target.blur()
  }
  window.addEventListener('focus', blurTextArea, true)
  await task().finally(() => window.removeEventListener('focus', blurTextArea, true))
}

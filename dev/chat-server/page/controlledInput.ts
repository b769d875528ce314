export type ControlledInput = { getValue(): string; setValue(value: string): void }

/**
 * Tracks a field as React does. An assignment to `element.value` counts as the page's own, so the
 * `input` event after it is no change. Only typing or the prototype's setter changes the state.
 */
export function createControlledInput(
  element: HTMLInputElement | HTMLTextAreaElement,
  onChange?: (value: string) => void,
): ControlledInput {
  const prototype = Object.getPrototypeOf(element) as object
  let state = ''
  let assignedValue = ''

  Object.defineProperty(element, 'value', {
    configurable: true,
    get: () => Reflect.get(prototype, 'value', element) as string,
    set: (value: string) => {
      assignedValue = value
      Reflect.set(prototype, 'value', value, element)
    },
  })

  element.addEventListener('input', (event) => {
    // React listens at the root, which an event that does not bubble never reaches.
    if (!event.bubbles || element.value === assignedValue) return
    state = assignedValue = element.value
    onChange?.(state)
  })

  return {
    getValue: () => state,
    setValue(value) {
      state = element.value = value
    },
  }
}

export type Child = Node | string | false | null | undefined

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string | undefined> = {},
  ...children: Child[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag)
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined) element.setAttribute(name, value)
  }
  setChildren(element, ...children)
  return element
}

export function createButton(
  attributes: Record<string, string | undefined>,
  onClick: () => void,
  ...children: Child[]
): HTMLButtonElement {
  const button = createElement('button', { type: 'button', ...attributes }, ...children)
  button.addEventListener('click', onClick)
  return button
}

export function setChildren(parent: Element, ...children: Child[]): void {
  parent.replaceChildren(...children.filter((child): child is Node | string => Boolean(child)))
}

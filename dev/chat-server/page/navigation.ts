import { createElement } from './dom'

export const ROUTE_CHANGE_EVENT = 'routechange'

/** The path relative to `<base>`, without a leading slash. */
export function getRoutePath(): string {
  return location.pathname.slice(new URL(document.baseURI).pathname.length)
}

export function getQueryParameter(name: string): string | null {
  return new URLSearchParams(location.search).get(name)
}

export function pushRoute(path: string): void {
  history.pushState(null, '', path)
  window.dispatchEvent(new Event(ROUTE_CHANGE_EVENT))
}

export function replaceRoute(path: string): void {
  history.replaceState(null, '', path)
  window.dispatchEvent(new Event(ROUTE_CHANGE_EVENT))
}

export function createRouteLink(path: string, label: string): HTMLAnchorElement {
  const link = createElement('a', { href: path }, label)
  link.addEventListener('click', (event) => {
    event.preventDefault()
    pushRoute(path)
  })
  return link
}

/** The login route that returns to the current one. */
export function buildLoginPath(): string {
  return `login?redirect_to=${encodeURIComponent(`/${getRoutePath()}`)}`
}

export function getPostLoginPath(): string {
  return /^\/(c\/[\w-]+)$/.exec(getQueryParameter('redirect_to') ?? '')?.[1] ?? 'c/new'
}

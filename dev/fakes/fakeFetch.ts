import type { Services } from '@/services/services'

export type FakeFetch = Services['fetch'] & {
  requests: { url: string; init: RequestInit }[]
  /** Answers each request. The default rejects, as an unreachable host does. */
  handleRequest: Services['fetch']
}

export function createFakeFetch(): FakeFetch {
  const fakeFetch: FakeFetch = Object.assign(
    (url: string, init: RequestInit) => {
      fakeFetch.requests.push({ url, init })
      return fakeFetch.handleRequest(url, init)
    },
    {
      requests: [],
      handleRequest: (url: string) => Promise.reject(new TypeError(`url ${url} is unreachable`)),
    },
  )
  return fakeFetch
}

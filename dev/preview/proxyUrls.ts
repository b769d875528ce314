// `http://127.0.0.1:<port>` is served at `http://<dataStoreId>-<port>.earshot.localhost`. The
// browser keeps cookies and storage per host, so each data store gets its own.
import { PREVIEW_HOSTNAME, PREVIEW_PROXY_PORT } from '../addresses'

const SUPPORTED_HOSTNAMES = ['127.0.0.1', 'localhost']

/** Returns null unless `url` is plain http on loopback. */
export function createProxyUrl(url: string, dataStoreId: string): string | null {
  const { protocol, hostname, port, pathname, search, hash } = new URL(url)
  if (protocol !== 'http:' || !SUPPORTED_HOSTNAMES.includes(hostname)) return null
  const proxyHost = `${dataStoreId}-${port || 80}.${PREVIEW_HOSTNAME}:${PREVIEW_PROXY_PORT}`
  return `http://${proxyHost}${pathname}${search}${hash}`
}

export function parseProxyHost(host: string): { dataStoreId: string; port: number } | null {
  const [, dataStoreId, port, parentHost] = /^([\w-]+)-(\d+)\.(.+)$/.exec(host) ?? []
  if (parentHost !== `${PREVIEW_HOSTNAME}:${PREVIEW_PROXY_PORT}`) return null
  return dataStoreId && Number(port) <= 65_535 ? { dataStoreId, port: Number(port) } : null
}

/** The inverse of `createProxyUrl`. Any other URL is returned unchanged. */
export function restoreUrl(url: string, hostname: string): string {
  const restoredUrl = new URL(url)
  const target = parseProxyHost(restoredUrl.host)
  if (!target) return url
  restoredUrl.host = `${hostname}:${target.port}`
  return restoredUrl.href
}

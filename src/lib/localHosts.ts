import ipaddr from 'ipaddr.js'

/** ipaddr.js range names. `carrierGradeNat` is 100.64.0.0/10, which mesh VPNs assign. */
const LOCAL_RANGES = new Set(['loopback', 'private', 'carrierGradeNat', 'linkLocal', 'uniqueLocal'])

/** Whether plain http is allowed for `hostname`, given in the form of `URL.hostname`. */
export function isLocalHost(hostname: string): boolean {
  const range = getAddressRange(hostname)
  if (range !== null) return LOCAL_RANGES.has(range)
  return isLoopbackHost(hostname) || /[^.]\.local\.?$/.test(hostname)
}

/** Whether `hostname`, given in the form of `URL.hostname`, is this device. */
export function isLoopbackHost(hostname: string): boolean {
  return /^localhost\.?$/.test(hostname) || getAddressRange(hostname) === 'loopback'
}

function getAddressRange(hostname: string): string | null {
  const address = hostname.replace(/^\[(.*)\]$/, '$1')
  return ipaddr.isValid(address) ? ipaddr.process(address).range() : null
}

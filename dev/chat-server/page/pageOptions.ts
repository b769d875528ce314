import type { PageOptions } from '../apiTypes'

export const pageOptions = JSON.parse(
  document.getElementById('page-options')?.textContent ?? '',
) as PageOptions

export const isLegacyPage = pageOptions.streamProtocol === 'legacy'

import { getWebHostModule } from '../../../modules/web-host'
import type { WebHost } from '../webView'

import { toSafeFileName } from './safeFileName'
import { createWindowlessWebView } from './windowlessWebView'

export function createWebHost(): WebHost {
  const webHostModule = getWebHostModule()
  return {
    supportsSeparateDataStores: () => webHostModule.supportsSeparateDataStores(),
    clearDataStore: (dataStoreId) => webHostModule.clearDataStore(dataStoreId),
    deleteDataStore: (dataStoreId) => webHostModule.deleteDataStore(dataStoreId),
    clearSharedDataStore: () => webHostModule.clearSharedDataStore(),
    flushCookies: (dataStoreId) => webHostModule.flushCookies(dataStoreId),
    createWindowlessWebView,
    shareFile: ({ fileName, mimeType, base64Content }) =>
      webHostModule.shareFile(
        toSafeFileName(fileName),
        mimeType || 'application/octet-stream',
        base64Content,
      ),
  }
}

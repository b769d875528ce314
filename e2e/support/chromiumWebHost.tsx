import { Platform, View } from 'react-native'

import type { WebViewComponent, WebViewOptions } from '@/services/webView'

import { createFakeWebHost, type FakeWebHost } from '../../dev/fakes/fakeWebHost'
import { useWebViewBackend } from '../../dev/fakes/useWebViewBackend'

import { type ChromiumWebView, createChromiumWebView } from './chromiumWebView'
import type { DataStores } from './dataStores'
import type { RecordedRequest } from './navigationObserver'

const SHARED_DATA_STORE_ID = 'shared'

export interface ChromiumWebHost {
  /** Records as the plain fake does, and also acts on Chromium. */
  webHost: FakeWebHost
  WebView: WebViewComponent
  /** Mounted and windowless web views, including destroyed ones, oldest first. */
  webViews: ChromiumWebView[]
  setPagesHidden(isHidden: boolean): Promise<void>
}

interface ChromiumWebHostOptions {
  dataStores: DataStores
  hasSeparateDataStores: boolean
  onRequest(request: RecordedRequest): void
}

/** The web views of one launch of the app. */
export function createChromiumWebHost({
  dataStores,
  hasSeparateDataStores,
  onRequest,
}: ChromiumWebHostOptions): ChromiumWebHost {
  const webViews: ChromiumWebView[] = []
  let arePagesHidden = false

  function addWebView(options: WebViewOptions, isWindowless: boolean): ChromiumWebView {
    const dataStoreId = hasSeparateDataStores ? options.dataStoreId : SHARED_DATA_STORE_ID
    const webView = createChromiumWebView(options, {
      context: dataStores.getContext(dataStoreId),
      isWindowless,
      isHidden: isWindowless || arePagesHidden,
      keepsPageOnFailure: Platform.OS === 'ios',
      onRequest,
    })
    webViews.push(webView)
    return webView
  }

  const webHost = createFakeWebHost()
  const recorder = { ...webHost }
  webHost.hasSeparateDataStores = hasSeparateDataStores
  webHost.createWindowlessWebView = (options) => addWebView(options, true)
  webHost.clearDataStore = async (dataStoreId) => {
    await dataStores.clearDataStore(dataStoreId)
    await recorder.clearDataStore(dataStoreId)
  }
  webHost.clearSharedDataStore = async () => {
    await dataStores.clearDataStore(SHARED_DATA_STORE_ID)
    await recorder.clearSharedDataStore()
  }
  webHost.deleteDataStore = async (dataStoreId) => {
    if (webViews.some(({ options }) => options.dataStoreId === dataStoreId)) {
      throw new Error(`dataStoreId ${dataStoreId} has been used in this launch`)
    }
    await dataStores.deleteDataStore(dataStoreId)
    await recorder.deleteDataStore(dataStoreId)
  }

  return {
    webHost,
    webViews,
    WebView(props) {
      useWebViewBackend(props, (options) => addWebView(options, false))
      return <View testID={props.dataStoreId} />
    },
    async setPagesHidden(isHidden) {
      arePagesHidden = isHidden
      const mountedViews = webViews.filter((view) => !view.isWindowless && !view.isDestroyed)
      await Promise.all(mountedViews.map((view) => view.setHidden(isHidden)))
    },
  }
}

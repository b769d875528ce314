import type { ComponentType, Ref } from 'react'

export type LoadFailureReason =
  | 'unreachable'
  | 'certificate'
  | 'clientCertificate'
  /** The profile's data store could not be bound, so nothing was loaded. */
  | 'dataStore'

/**
 * Load events concern the top frame and real document loads only. A load ends with one of
 * `loadFinished`, `loadFailed` and `httpError`, or with none if it is cancelled or superseded.
 */
export type WebViewEvent =
  | { type: 'loadStarted'; url: string }
  | { type: 'loadProgressed'; progress: number }
  | { type: 'loadFinished'; url: string }
  | { type: 'loadFailed'; url: string; reason: LoadFailureReason; isPreviousPageKept: boolean }
  | { type: 'httpError'; url: string; statusCode: number }
  /** The displayed URL changed, by a document load or by the History API. */
  | { type: 'urlChanged'; url: string; canGoBack: boolean }
  /** `window.ReactNativeWebView.postMessage`. `senderUrl` is the frame's URL or its origin. */
  | { type: 'messageReceived'; senderUrl: string; data: string }
  /** A `target="_blank"` link or `window.open`. No window opens. */
  | { type: 'windowRequested'; url: string }
  /** The web view is unusable from here on; its owner creates a new one. */
  | { type: 'processTerminated' }

export interface NavigationRequest {
  url: string
  isTopFrame: boolean
  /** True for a tapped link; false for redirects, form submissions and scripts. */
  isLinkActivation: boolean
}

export interface WebViewOptions {
  dataStoreId: string
  /** Read once, at creation. */
  initialUrl: string
  /** The only origin that may use the camera or the microphone. */
  trustedOrigin: string
  /** Runs in the top frame at the start of every document, and possibly again after it loads. */
  script: string
  shouldLoadUrl(request: NavigationRequest): boolean
  onEvent(event: WebViewEvent): void
}

export interface WebViewHandle {
  /** Runs in the top frame, also while the screen is locked. */
  evaluateScript(script: string): void
  loadUrl(url: string): void
  goBack(): void
}

export interface WebViewProps extends WebViewOptions {
  ref: Ref<WebViewHandle>
}

/** Fills its parent. */
export type WebViewComponent = ComponentType<WebViewProps>

export interface WindowlessWebView extends Pick<WebViewHandle, 'evaluateScript' | 'loadUrl'> {
  destroy(): void
}

export interface SharedFile {
  fileName: string
  mimeType: string
  base64Content: string
}

export interface WebHost {
  /**
   * False on Android WebViews without multi-profile support. There, every web view ignores
   * `dataStoreId` and uses the one shared store.
   */
  supportsSeparateDataStores(): boolean
  /** Empties a store, whether or not it is in use. */
  clearDataStore(dataStoreId: string): Promise<void>
  /** Removes a store that this process has not used. Resolves if it does not exist. */
  deleteDataStore(dataStoreId: string): Promise<void>
  /** Empties the shared store. Only called where separate stores are unsupported. */
  clearSharedDataStore(): Promise<void>
  flushCookies(dataStoreId: string): Promise<void>
  /** A web view that needs no window, for a voice session that starts in the car. */
  createWindowlessWebView(options: WebViewOptions): WindowlessWebView
  /** Opens the system share sheet. */
  shareFile(file: SharedFile): Promise<void>
}

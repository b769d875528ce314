import { PageCommandError, type PageLease } from './pageConnection'

/** Stands for a page that is known to be signed out, and so is not opened. */
export const SIGNED_OUT_LEASE: PageLease = {
  connection: {
    sendCommand: ({ type }) => Promise.reject(new PageCommandError(type, 'signedOut')),
    subscribe: () => () => {},
    getDocumentId: () => null,
  },
  getAvailability: () => 'signedOut',
  subscribeAvailability: () => () => {},
  retryLoad() {},
  release() {},
}

import { registerApp } from '@/registerApp'

import { connectPanel } from './connectPanel'
import { createPreviewServices } from './createPreviewServices'

// The app runs in the phone-sized frame of `public/preview/index.html`, beside its panel.
if (parent === window) {
  location.replace('/preview/')
} else {
  const services = createPreviewServices()
  connectPanel(parent.document, services)
  registerApp(services)
}

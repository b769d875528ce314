import { registerApp } from '@/registerApp'

import { PREVIEW_ORIGIN } from '../addresses'
import '../phoneControls.css'

import { connectPanel } from './connectPanel'
import { createPreviewServices } from './createPreviewServices'

// The app runs in the phone-sized frame of `public/preview/index.html`, beside its panel.
if (parent === window) {
  location.replace(`${PREVIEW_ORIGIN}/preview/`)
} else {
  const services = createPreviewServices()
  connectPanel(parent.document, services)
  registerApp(services)
}

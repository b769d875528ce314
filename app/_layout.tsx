export { ErrorScreen as ErrorBoundary } from '@/FallbackScreens'
export { RootLayout as default } from '@/RootLayout'

// A link to any other route opens above the home screen, so there is always a way back.
export const unstable_settings = { anchor: 'index' }

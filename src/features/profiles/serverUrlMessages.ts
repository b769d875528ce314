import type { ServerUrlError } from './serverUrl'

export const SERVER_URL_ERROR_MESSAGES: Record<ServerUrlError, string> = {
  invalidUrl: 'Enter an address such as chat.example.com or 192.168.1.20:3080.',
  httpsRequired: 'Use https. Plain http only works for a private IP address or a .local name.',
  credentialsInUrl: 'Remove the username and password from the address.',
  unsupportedScheme: 'Use an address that starts with https://.',
}

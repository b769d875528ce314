import { Platform } from 'react-native'

import { registerApp } from '@/registerApp'
import { createDeviceServices } from '@/services/device/deviceServices'

import { CHAT_SERVER_PORT } from './addresses'
import { createFakeBilling } from './fakeBilling'
import { createFakeSpeechProvider } from './fakeSpeechProvider'

// The Android emulator reaches the computer's loopback interface at 10.0.2.2.
const chatServerHost =
  process.env.EXPO_PUBLIC_LAN_ADDRESS ?? (Platform.OS === 'android' ? '10.0.2.2' : '127.0.0.1')
const deviceServices = createDeviceServices()

registerApp({
  ...deviceServices,
  config: { ...deviceServices.config, demoUrl: `http://${chatServerHost}:${CHAT_SERVER_PORT}` },
  billing: createFakeBilling(),
  createSpeechProvider: createFakeSpeechProvider,
})

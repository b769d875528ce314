import fs from 'node:fs/promises'
import path from 'node:path'

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins'

// Android has no rule for an address range, so parseServerUrl limits cleartext to local hosts.
const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`

const withTransportSecurity: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      // NSAllowsLocalNetworking omits this range, which VPNs such as Tailscale assign.
      NSExceptionDomains: { '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true } },
    }
    return mod
  })

const withNetworkSecurityFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await fs.mkdir(directory, { recursive: true })
      await fs.writeFile(path.join(directory, 'network_security.xml'), NETWORK_SECURITY_CONFIG)
      return mod
    },
  ])

const withNetworkSecurityAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:networkSecurityConfig'] = '@xml/network_security'
    return mod
  })

/** Allows http to local addresses, and https with a certificate authority that the user installed. */
const withHomeNetworks: ConfigPlugin = (config) =>
  withPlugins(config, [
    withTransportSecurity,
    withNetworkSecurityFile,
    withNetworkSecurityAttribute,
  ])

export default withHomeNetworks

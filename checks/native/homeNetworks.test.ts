import { AndroidConfig } from 'expo/config-plugins'

import { openProject } from './support/nativeProject'

const project = openProject('release')

describe('iOS', () => {
  const transportSecurity = project.readInfoPlist().NSAppTransportSecurity

  it('allows http to local addresses', () => {
    expect(transportSecurity).toHaveProperty('NSAllowsLocalNetworking', true)
  })

  it('allows http to 100.64.0.0/10', () => {
    expect(transportSecurity).toHaveProperty('NSExceptionDomains', {
      '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true },
    })
  })

  it('requires https everywhere else', () => {
    expect(transportSecurity).toHaveProperty('NSAllowsArbitraryLoads', false)
  })
})

describe('Android', () => {
  const networkSecurity = project.readText('android/app/src/main/res/xml/network_security.xml')

  it('applies the network security config', async () => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await project.readManifest())

    expect($['android:networkSecurityConfig']).toBe('@xml/network_security')
  })

  it('allows cleartext traffic', () => {
    expect(networkSecurity).toContain('<base-config cleartextTrafficPermitted="true">')
  })

  it.each(['system', 'user'])('trusts %s certificate authorities', (source) => {
    expect(networkSecurity).toContain(`<certificates src="${source}" />`)
  })
})

import { isLocalHost, isLoopbackHost } from './localHosts'

describe('isLocalHost', () => {
  it.each([
    'localhost',
    'nas.local',
    'nas.local.',
    '127.0.0.1',
    '10.0.0.5',
    '172.31.255.254',
    '192.168.1.20',
    '100.64.0.1',
    '169.254.10.20',
    '[::1]',
    '[fe80::1]',
    '[fd12:3456::1]',
    '[::ffff:c0a8:114]',
  ])('accepts %s', (hostname) => {
    expect(isLocalHost(hostname)).toBe(true)
  })

  it.each([
    '',
    'nas',
    'local',
    'notlocal',
    'localhost.example.com',
    'nas.local.example.com',
    '192.168.1.1.example.com',
    '0.0.0.0',
    '172.32.0.1',
    '100.128.0.1',
    '[2001:db8::10]',
    '[::ffff:cb00:7101]',
  ])('rejects "%s"', (hostname) => {
    expect(isLocalHost(hostname)).toBe(false)
  })
})

describe('isLoopbackHost', () => {
  it.each(['localhost', '127.0.0.1', '127.8.0.1', '[::1]'])('accepts %s', (hostname) => {
    expect(isLoopbackHost(hostname)).toBe(true)
  })

  it.each(['nas.local', '192.168.1.20', '[fe80::1]', 'localhost.example.com'])(
    'rejects %s',
    (hostname) => {
      expect(isLoopbackHost(hostname)).toBe(false)
    },
  )
})

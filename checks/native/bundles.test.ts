import fs from 'node:fs'
import path from 'node:path'

import { testLogins } from '../../dev/testLogins'

import { getOutputPath, runExpo } from './support/commands'

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f'
const outputDirectory = getOutputPath('export')

function getBundlePath(platform: string): string {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'))
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle)
}

function listBundledFiles(platform: string): string[] {
  return JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources
}

beforeAll(async () => {
  await runExpo(['export', '--source-maps', '--output-dir', outputDirectory])
  for (const platform of ['ios', 'android']) {
    const byteCount = fs.statSync(getBundlePath(platform)).size
    process.stdout.write(`${platform} Hermes bundle: ${byteCount.toLocaleString('en')} bytes\n`)
  }
})

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  it('is Hermes bytecode', () => {
    const header = fs.readFileSync(getBundlePath(platform)).subarray(0, 8)

    expect(header.toString('hex')).toBe(HERMES_MAGIC_NUMBER)
  })

  it('contains the device services', () => {
    expect(listBundledFiles(platform)).toContain('/src/services/device/launcher.ts')
  })

  it('contains no stand-in and no test', () => {
    const developmentFiles = listBundledFiles(platform).filter((filePath) =>
      /^\/(dev|e2e|bench|checks)\/|\.test\.tsx?$/.test(filePath),
    )

    expect(developmentFiles).toEqual([])
  })

  it('contains no test login', () => {
    const bundle = fs.readFileSync(getBundlePath(platform))
    const loginValues = testLogins.flatMap(({ email, password, totpSecret }) =>
      totpSecret ? [email, password, totpSecret] : [email, password],
    )

    expect(loginValues.filter((value) => bundle.includes(value))).toEqual([])
  })
})

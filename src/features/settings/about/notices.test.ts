import { readFileSync } from 'node:fs'

import licenses from './notices.json'

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'))
}

const listedPackages = licenses.flatMap(({ id, notices }) =>
  notices.flatMap(({ packages }) =>
    packages.map((packageName) => ({ packageName, licenseId: id })),
  ),
)

describe('notices.json', () => {
  it('lists exactly the dependencies in package.json', () => {
    const dependencyNames = Object.keys(readManifest('.').dependencies)

    expect(listedPackages.map(({ packageName }) => packageName).sort()).toEqual(
      dependencyNames.sort(),
    )
  })

  it('lists each package under the license that it declares', () => {
    const expectedPackages = listedPackages.map(({ packageName }) => ({
      packageName,
      licenseId: readManifest(`node_modules/${packageName}`).license,
    }))

    expect(listedPackages).toEqual(expectedPackages)
  })
})

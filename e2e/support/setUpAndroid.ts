// The preset's mock of the `ExpoUI` native module lacks what the Android slider calls.
globalThis.expo.modules.ExpoUI = { getMaterialColors: () => ({}) }

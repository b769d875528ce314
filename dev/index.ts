/* eslint-disable @typescript-eslint/no-require-imports -- Only one entry may be evaluated: the phone's loads native modules. */
if (process.env.EXPO_OS === 'web') require('./preview/registerPreview')
else require('./registerPhoneApp')

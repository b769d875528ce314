export const en = {
  /** Each ends the conversation when it is the whole utterance. */
  stopWords: ['stop', 'stop listening'],
  sample: 'Hello. This is how your answers will sound.',
  askForValue: (name: string) => `What should I use for ${name}?`,
  listChoices: (choices: string[]) => `The options are: ${choices.join(', ')}.`,
  emptyAnswer: 'The answer has no text to read aloud.',
  approvalRequired: 'A tool needs your approval in the chat.',
  approvalTimeout: 'The tool wasn’t approved in time.',
  approvalUnavailable: 'A tool needs your approval, which you can’t give while driving.',
  signedOut: 'You’re signed out. Sign in, then try again.',
  signInOnPhone: 'Open the app on your phone to sign in.',
  setUpOnPhone: 'Open the app on your phone to allow the microphone and speech recognition.',
  termsNotAccepted: 'Accept your server’s terms in the chat first.',
  unreachable: 'Your server can’t be reached.',
  unsupported: 'Voice needs a LibreChat server.',
  attachmentStaged: 'Send or remove the attached file first.',
  rateLimited: 'You’ve reached your server’s limit. Try again later.',
  timeout: 'Your server took too long to respond.',
  answerFailed: 'Something went wrong with the answer. Please try again.',
  profileSwitched: 'The conversation stopped because you switched profiles.',
  recognitionFailed: 'Speech recognition isn’t working right now.',
}

export type Phrases = typeof en

import type { Phrases } from './en'

export const nl: Phrases = {
  stopWords: ['stop', 'stoppen', 'stop maar'],
  sample: 'Hallo. Zo gaan je antwoorden klinken.',
  askForValue: (name) => `Wat moet ik invullen voor ${name}?`,
  listChoices: (choices) => `De opties zijn: ${choices.join(', ')}.`,
  emptyAnswer: 'Het antwoord bevat geen tekst om voor te lezen.',
  approvalRequired: 'Een tool heeft je goedkeuring nodig in de chat.',
  approvalTimeout: 'De tool is niet op tijd goedgekeurd.',
  approvalUnavailable: 'Een tool heeft je goedkeuring nodig. Dat kan niet tijdens het rijden.',
  signedOut: 'Je bent uitgelogd. Log in en probeer het opnieuw.',
  signInOnPhone: 'Open de app op je telefoon om in te loggen.',
  setUpOnPhone: 'Open de app op je telefoon om de microfoon en spraakherkenning toe te staan.',
  termsNotAccepted: 'Accepteer eerst de voorwaarden van je server in de chat.',
  unreachable: 'Je server is niet bereikbaar.',
  unsupported: 'Voor spraak is een LibreChat-server nodig.',
  attachmentStaged: 'Verstuur of verwijder eerst de bijlage.',
  rateLimited: 'Je hebt de limiet van je server bereikt. Probeer het later opnieuw.',
  timeout: 'Je server heeft niet op tijd gereageerd.',
  answerFailed: 'Er ging iets mis met het antwoord. Probeer het opnieuw.',
  profileSwitched: 'Het gesprek is gestopt omdat je van profiel bent gewisseld.',
  recognitionFailed: 'Spraakherkenning werkt op dit moment niet.',
}

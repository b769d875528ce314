import type { Phrases } from './en'

export const de: Phrases = {
  stopWords: ['stopp', 'stop', 'beenden'],
  sample: 'Hallo. So werden deine Antworten klingen.',
  askForValue: (name) => `Was soll ich für ${name} einsetzen?`,
  listChoices: (choices) => `Zur Auswahl stehen: ${choices.join(', ')}.`,
  emptyAnswer: 'Die Antwort enthält keinen Text zum Vorlesen.',
  approvalRequired: 'Ein Tool braucht deine Freigabe im Chat.',
  approvalTimeout: 'Das Tool wurde nicht rechtzeitig freigegeben.',
  approvalUnavailable: 'Ein Tool braucht deine Freigabe. Das geht während der Fahrt nicht.',
  signedOut: 'Du bist abgemeldet. Melde dich an und versuche es noch einmal.',
  signInOnPhone: 'Öffne die App auf deinem Handy, um dich anzumelden.',
  setUpOnPhone: 'Öffne die App auf deinem Handy, um Mikrofon und Spracherkennung zu erlauben.',
  termsNotAccepted: 'Akzeptiere zuerst die Nutzungsbedingungen deines Servers im Chat.',
  unreachable: 'Dein Server ist nicht erreichbar.',
  unsupported: 'Der Sprachmodus braucht einen LibreChat-Server.',
  attachmentStaged: 'Sende oder entferne zuerst die angehängte Datei.',
  rateLimited: 'Du hast das Limit deines Servers erreicht. Versuche es später noch einmal.',
  timeout: 'Dein Server hat nicht rechtzeitig geantwortet.',
  answerFailed: 'Bei der Antwort ist etwas schiefgegangen. Bitte versuche es noch einmal.',
  profileSwitched: 'Das Gespräch wurde beendet, weil du das Profil gewechselt hast.',
  recognitionFailed: 'Die Spracherkennung funktioniert gerade nicht.',
}

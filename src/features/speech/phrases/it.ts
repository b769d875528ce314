import type { Phrases } from './en'

export const it: Phrases = {
  stopWords: ['stop', 'ferma', 'fermati', 'basta'],
  sample: 'Ciao. Le tue risposte verranno lette con questa voce.',
  askForValue: (name) => `Cosa devo inserire per ${name}?`,
  listChoices: (choices) => `Le opzioni sono: ${choices.join(', ')}.`,
  emptyAnswer: 'La risposta non contiene testo da leggere.',
  approvalRequired: 'Uno strumento richiede la tua approvazione nella chat.',
  approvalTimeout: 'Lo strumento non è stato approvato in tempo.',
  approvalUnavailable:
    'Uno strumento richiede la tua approvazione, che non puoi dare mentre guidi.',
  signedOut: 'La sessione è chiusa. Accedi e riprova.',
  signInOnPhone: 'Apri l’app sul telefono per accedere.',
  setUpOnPhone: 'Apri l’app sul telefono per consentire il microfono e il riconoscimento vocale.',
  termsNotAccepted: 'Accetta prima i termini del tuo server nella chat.',
  unreachable: 'Il tuo server non è raggiungibile.',
  unsupported: 'La modalità vocale richiede un server LibreChat.',
  attachmentStaged: 'Invia o rimuovi prima il file allegato.',
  rateLimited: 'Hai raggiunto il limite del tuo server. Riprova più tardi.',
  timeout: 'Il tuo server ha impiegato troppo tempo a rispondere.',
  answerFailed: 'Si è verificato un problema con la risposta. Riprova.',
  profileSwitched: 'La conversazione si è interrotta perché hai cambiato profilo.',
  recognitionFailed: 'Il riconoscimento vocale al momento non funziona.',
}

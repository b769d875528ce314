import type { Phrases } from './en'

export const pl: Phrases = {
  stopWords: ['stop', 'przestań', 'zatrzymaj', 'koniec'],
  sample: 'Cześć. Tak będą brzmieć twoje odpowiedzi.',
  askForValue: (name) => `Co wpisać w polu ${name}?`,
  listChoices: (choices) => `Dostępne opcje: ${choices.join(', ')}.`,
  emptyAnswer: 'Odpowiedź nie zawiera tekstu do przeczytania.',
  approvalRequired: 'Narzędzie wymaga twojej zgody na czacie.',
  approvalTimeout: 'Narzędzie nie zostało zatwierdzone na czas.',
  approvalUnavailable: 'Narzędzie wymaga twojej zgody, której nie można udzielić podczas jazdy.',
  signedOut: 'Sesja została zakończona. Zaloguj się i spróbuj ponownie.',
  signInOnPhone: 'Otwórz aplikację w telefonie, aby się zalogować.',
  setUpOnPhone: 'Otwórz aplikację w telefonie, aby zezwolić na mikrofon i rozpoznawanie mowy.',
  termsNotAccepted: 'Najpierw zaakceptuj regulamin serwera na czacie.',
  unreachable: 'Nie można połączyć się z serwerem.',
  unsupported: 'Tryb głosowy wymaga serwera LibreChat.',
  attachmentStaged: 'Najpierw wyślij lub usuń załączony plik.',
  rateLimited: 'Osiągnięto limit serwera. Spróbuj później.',
  timeout: 'Serwer nie odpowiedział na czas.',
  answerFailed: 'Wystąpił problem z odpowiedzią. Spróbuj ponownie.',
  profileSwitched: 'Rozmowa została przerwana z powodu zmiany profilu.',
  recognitionFailed: 'Rozpoznawanie mowy teraz nie działa.',
}

import type { Phrases } from './en'

export const pt: Phrases = {
  stopWords: ['stop', 'para', 'pare', 'parar', 'chega'],
  sample: 'Olá. É assim que as suas respostas vão soar.',
  askForValue: (name) => `O que devo usar para ${name}?`,
  listChoices: (choices) => `As opções são: ${choices.join(', ')}.`,
  emptyAnswer: 'A resposta não tem texto para ler.',
  approvalRequired: 'Uma ferramenta precisa da sua aprovação no chat.',
  approvalTimeout: 'A ferramenta não foi aprovada a tempo.',
  approvalUnavailable: 'Uma ferramenta precisa da sua aprovação, o que não é possível ao volante.',
  signedOut: 'A sua sessão terminou. Inicie sessão e tente novamente.',
  signInOnPhone: 'Abra o app no seu telefone para iniciar sessão.',
  setUpOnPhone: 'Abra o app no seu telefone para permitir o microfone e o reconhecimento de voz.',
  termsNotAccepted: 'Aceite primeiro os termos do seu servidor no chat.',
  unreachable: 'Não foi possível alcançar o seu servidor.',
  unsupported: 'O modo de voz precisa de um servidor LibreChat.',
  attachmentStaged: 'Envie ou remova primeiro o anexo.',
  rateLimited: 'O limite do seu servidor foi atingido. Tente mais tarde.',
  timeout: 'O seu servidor demorou demais para responder.',
  answerFailed: 'Ocorreu um problema com a resposta. Tente novamente.',
  profileSwitched: 'A conversa terminou porque o perfil foi trocado.',
  recognitionFailed: 'O reconhecimento de voz não está disponível agora.',
}

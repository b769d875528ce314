import type { Phrases } from './en'

export const es: Phrases = {
  stopWords: ['stop', 'para', 'parar', 'detente', 'basta'],
  sample: 'Hola. Así sonarán tus respuestas.',
  askForValue: (name) => `¿Qué pongo en ${name}?`,
  listChoices: (choices) => `Las opciones son: ${choices.join(', ')}.`,
  emptyAnswer: 'La respuesta no tiene texto para leer.',
  approvalRequired: 'Una herramienta necesita tu aprobación en el chat.',
  approvalTimeout: 'La herramienta no se aprobó a tiempo.',
  approvalUnavailable:
    'Una herramienta necesita tu aprobación, y no puedes darla mientras conduces.',
  signedOut: 'Tu sesión está cerrada. Inicia sesión y vuelve a intentarlo.',
  signInOnPhone: 'Abre la aplicación en tu teléfono para iniciar sesión.',
  setUpOnPhone:
    'Abre la aplicación en tu teléfono para permitir el micrófono y el reconocimiento de voz.',
  termsNotAccepted: 'Acepta primero las condiciones de tu servidor en el chat.',
  unreachable: 'No se puede conectar con tu servidor.',
  unsupported: 'El modo de voz necesita un servidor de LibreChat.',
  attachmentStaged: 'Envía o quita primero el archivo adjunto.',
  rateLimited: 'Has alcanzado el límite de tu servidor. Inténtalo más tarde.',
  timeout: 'Tu servidor ha tardado demasiado en responder.',
  answerFailed: 'Algo ha fallado con la respuesta. Vuelve a intentarlo.',
  profileSwitched: 'La conversación se ha detenido porque has cambiado de perfil.',
  recognitionFailed: 'El reconocimiento de voz no funciona en este momento.',
}

import type { Phrases } from './en'

export const fr: Phrases = {
  stopWords: ['stop', 'arrête', 'arrêtez', 'arrêter'],
  sample: 'Bonjour. Voici la voix qui lira vos réponses.',
  askForValue: (name) => `Que dois-je mettre pour ${name} ?`,
  listChoices: (choices) => `Les options sont : ${choices.join(', ')}.`,
  emptyAnswer: 'La réponse ne contient aucun texte à lire.',
  approvalRequired: 'Un outil attend votre autorisation dans la conversation.',
  approvalTimeout: 'L’outil n’a pas été autorisé à temps.',
  approvalUnavailable:
    'Un outil attend votre autorisation, que vous ne pouvez pas donner en conduisant.',
  signedOut: 'Votre session est fermée. Connectez-vous, puis réessayez.',
  signInOnPhone: 'Ouvrez l’application sur votre téléphone pour vous connecter.',
  setUpOnPhone:
    'Ouvrez l’application sur votre téléphone pour autoriser le micro et la reconnaissance vocale.',
  termsNotAccepted: 'Acceptez d’abord les conditions de votre serveur dans la conversation.',
  unreachable: 'Votre serveur est injoignable.',
  unsupported: 'Le mode vocal nécessite un serveur LibreChat.',
  attachmentStaged: 'Envoyez ou retirez d’abord le fichier joint.',
  rateLimited: 'Vous avez atteint la limite de votre serveur. Réessayez plus tard.',
  timeout: 'Votre serveur a mis trop de temps à répondre.',
  answerFailed: 'Un problème est survenu avec la réponse. Veuillez réessayer.',
  profileSwitched: 'La conversation s’est arrêtée, car vous avez changé de profil.',
  recognitionFailed: 'La reconnaissance vocale ne fonctionne pas pour le moment.',
}

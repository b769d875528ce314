import type { Phrases } from './en'

export const ja: Phrases = {
  stopWords: ['ストップ', '停止', '止めて', 'やめて', '終了', 'stop'],
  sample: 'こんにちは。回答はこの声で読み上げます。',
  askForValue: (name) => `${name}には何を入れますか？`,
  listChoices: (choices) => `選択肢は、${choices.join('、')}です。`,
  emptyAnswer: '回答に読み上げるテキストがありません。',
  approvalRequired: 'チャットでツールの承認が必要です。',
  approvalTimeout: '時間内にツールが承認されませんでした。',
  approvalUnavailable: 'ツールの承認が必要ですが、運転中は承認できません。',
  signedOut: 'ログアウトしています。ログインしてから、もう一度お試しください。',
  signInOnPhone: 'スマートフォンでアプリを開いてログインしてください。',
  setUpOnPhone: 'スマートフォンでアプリを開いて、マイクと音声認識を許可してください。',
  termsNotAccepted: '先にチャットでサーバーの利用規約に同意してください。',
  unreachable: 'サーバーに接続できません。',
  unsupported: '音声モードにはLibreChatサーバーが必要です。',
  attachmentStaged: '先に添付ファイルを送信するか、削除してください。',
  rateLimited: 'サーバーの上限に達しました。しばらくしてからお試しください。',
  timeout: 'サーバーが時間内に応答しませんでした。',
  answerFailed: '回答中に問題が発生しました。もう一度お試しください。',
  profileSwitched: 'プロフィールが切り替わったため、会話を終了しました。',
  recognitionFailed: '現在、音声認識を利用できません。',
}

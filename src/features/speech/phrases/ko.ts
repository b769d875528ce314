import type { Phrases } from './en'

export const ko: Phrases = {
  stopWords: ['그만', '중지', '정지', '멈춰', '스톱', 'stop'],
  sample: '안녕하세요. 답변은 이 목소리로 읽어 드립니다.',
  askForValue: (name) => `${name}에 무엇을 넣을까요?`,
  listChoices: (choices) => `선택지는 ${choices.join(', ')}입니다.`,
  emptyAnswer: '답변에 읽을 텍스트가 없습니다.',
  approvalRequired: '채팅에서 도구 승인이 필요합니다.',
  approvalTimeout: '도구가 제시간에 승인되지 않았습니다.',
  approvalUnavailable: '도구 승인이 필요하지만 운전 중에는 승인할 수 없습니다.',
  signedOut: '로그아웃 상태입니다. 로그인한 후 다시 시도하세요.',
  signInOnPhone: '휴대폰에서 앱을 열어 로그인하세요.',
  setUpOnPhone: '휴대폰에서 앱을 열어 마이크와 음성 인식을 허용하세요.',
  termsNotAccepted: '먼저 채팅에서 서버 약관에 동의하세요.',
  unreachable: '서버에 연결할 수 없습니다.',
  unsupported: '음성 모드에는 LibreChat 서버가 필요합니다.',
  attachmentStaged: '먼저 첨부 파일을 보내거나 삭제하세요.',
  rateLimited: '서버 한도에 도달했습니다. 나중에 다시 시도하세요.',
  timeout: '서버가 제시간에 응답하지 않았습니다.',
  answerFailed: '답변 중 문제가 발생했습니다. 다시 시도하세요.',
  profileSwitched: '프로필이 전환되어 대화를 중지했습니다.',
  recognitionFailed: '지금은 음성 인식을 사용할 수 없습니다.',
}

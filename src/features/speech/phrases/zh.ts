import type { Phrases } from './en'

export const zh: Phrases = {
  stopWords: ['停', '停止', '停下', '结束', '結束', 'stop'],
  sample: '你好。回答会用这个声音朗读。',
  askForValue: (name) => `${name}要填什么？`,
  listChoices: (choices) => `选项有：${choices.join('、')}。`,
  emptyAnswer: '回答中没有可朗读的文字。',
  approvalRequired: '有工具需要你在对话中批准。',
  approvalTimeout: '工具未能及时获得批准。',
  approvalUnavailable: '有工具需要你批准，但驾驶时无法操作。',
  signedOut: '你已退出登录。请登录后重试。',
  signInOnPhone: '请在手机上打开应用并登录。',
  setUpOnPhone: '请在手机上打开应用，允许使用麦克风和语音识别。',
  termsNotAccepted: '请先在对话中接受服务器的条款。',
  unreachable: '无法连接到你的服务器。',
  unsupported: '语音模式需要 LibreChat 服务器。',
  attachmentStaged: '请先发送或移除附件。',
  rateLimited: '已达到服务器的使用上限。请稍后重试。',
  timeout: '服务器响应超时。',
  answerFailed: '回答出了问题。请重试。',
  profileSwitched: '你切换了配置，对话已停止。',
  recognitionFailed: '语音识别暂时无法使用。',
}

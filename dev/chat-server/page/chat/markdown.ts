import { Marked } from 'marked'

import { createButton, createElement } from '../dom'
import { createIcon } from '../icons'

import { downloadCode } from './downloads'

const FILE_EXTENSIONS: Record<string, string> = { python: 'py', javascript: 'js', bash: 'sh' }

const marked = new Marked({ renderer: { html: ({ text }) => text.replaceAll('<', '&lt;') } })

export function renderMarkdown(markdown: string): HTMLElement {
  const element = createElement('div', { class: 'markdown message-content' })
  element.innerHTML = marked.parse(markdown, { async: false })
  element.querySelectorAll('a').forEach((link) => link.setAttribute('target', '_blank'))
  element.querySelectorAll('pre > code').forEach((code) => code.before(createCodeHeader(code)))
  return element
}

function createCodeHeader(code: Element): HTMLElement {
  const language = code.className.replace('language-', '') || 'text'
  const downloadButton = createButton(
    { class: 'icon-button', 'aria-label': 'Download code' },
    () => downloadCode(code.textContent, `code.${FILE_EXTENSIONS[language] ?? 'txt'}`),
    createIcon('download'),
  )
  return createElement('div', { class: 'code-header' }, language, downloadButton)
}

import type { QuestionBody } from '../../apiTypes'
import { requestWithXhr } from '../api'
import { createButton, createElement, setChildren } from '../dom'
import { createIcon } from '../icons'

export type Attachments = {
  traySlot: HTMLElement
  attachButton: HTMLElement
  fileInput: HTMLInputElement
  /** Returns the staged files and empties the tray. */
  takeFiles(): QuestionBody['files']
}

export function createAttachments(): Attachments {
  let files: File[] = []
  const traySlot = createElement('div')
  const fileInput = createElement('input', { type: 'file', multiple: '', hidden: '' })

  function setFiles(nextFiles: File[]): void {
    files = nextFiles
    const tray = createElement('div', { 'data-testid': 'composer-tray' }, ...files.map(createChip))
    setChildren(traySlot, files.length > 0 && tray)
  }

  function createChip(file: File): HTMLElement {
    const removeButton = createButton(
      { 'data-remove-file': 'true', 'aria-label': 'Remove file' },
      () => setFiles(files.filter((candidate) => candidate !== file)),
      createIcon('close'),
    )
    const name = createElement('span', {}, file.name)
    return createElement('div', { class: 'file-chip' }, name, removeButton)
  }

  fileInput.addEventListener('change', () => {
    for (const file of Array.from(fileInput.files ?? [])) {
      const formData = new FormData()
      formData.append('file', file)
      void requestWithXhr('POST', 'api/files/images', formData)
      setFiles([...files, file])
    }
    fileInput.value = ''
  })

  return {
    traySlot,
    fileInput,
    attachButton: createButton(
      { class: 'icon-button', 'aria-label': 'Attach files' },
      () => fileInput.click(),
      createIcon('plus'),
    ),
    takeFiles() {
      const stagedFiles = files.map((file) => ({ filename: file.name }))
      setFiles([])
      return stagedFiles
    },
  }
}

import { observeDom, setFieldValue } from '../dom'

import { findComposer } from './elements'

const USER_EVENTS = ['pointerdown', 'keydown', 'beforeinput', 'popstate']

/** The text that the user had typed when a question took over the composer. */
export interface Draft {
  /**
   * Writes the draft back, and again whenever the page resets the composer, which it does as a
   * question is accepted and as it fails. That ends with the user's next input, or with `release`.
   */
  restore(): void
  /** Writes the draft back for the last time. */
  release(): void
}

export function saveDraft(question: string): Draft {
  const draftText = findComposer()?.value ?? ''
  let state: 'saved' | 'restored' | 'released' = 'saved'
  let stopObserving: (() => void) | undefined

  function writeDraft(): void {
    const composer = findComposer()
    if (!composer || composer.value === draftText) return
    if (composer.value === '' || composer.value === question) {
      setFieldValue(composer, draftText)
    } else if (state === 'saved' && draftText !== '') {
      // The user has typed since the question was sent.
      setFieldValue(composer, `${draftText} ${composer.value}`)
    }
  }

  function release(): void {
    if (state === 'released') return
    writeDraft()
    state = 'released'
    stopObserving?.()
    for (const type of USER_EVENTS) window.removeEventListener(type, release, true)
  }

  return {
    release,
    restore() {
      if (state !== 'saved') return
      writeDraft()
      state = 'restored'
      stopObserving = observeDom(writeDraft)
      for (const type of USER_EVENTS) window.addEventListener(type, release, true)
    },
  }
}

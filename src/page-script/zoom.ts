/**
 * Browsers widen a viewport that is narrower than the screen to `screen width / scale`, in either
 * orientation. With no `width` at all, Android's WebView would use 980.
 */
const MINIMUM_WIDTH = 100

const SIZE_DIRECTIVE = /^\s*(width|height|(initial|minimum|maximum)-scale)\s*=/i

export interface Zoom {
  setPercent(zoomPercent: number): void
}

export function createZoom(): Zoom {
  let scale = 1
  const contents = new WeakMap<HTMLMetaElement, { original: string; applied: string }>()
  const observer = new MutationObserver(applyScale)

  function applyScale(): void {
    observer.disconnect()
    // The parser may not have reached the head yet.
    const head: HTMLHeadElement | null = document.head
    if (head) getViewportMetas(head).forEach(updateMeta)
    if (scale === 1) return
    const options = { childList: true, subtree: true, attributeFilter: ['content'] }
    observer.observe(head ?? document, options)
  }

  function getViewportMetas(head: HTMLHeadElement): HTMLMetaElement[] {
    const metas = Array.from(head.querySelectorAll<HTMLMetaElement>('meta[name="viewport"]'))
    if (metas.length > 0 || scale === 1) return metas
    const meta = document.createElement('meta')
    meta.name = 'viewport'
    return [head.appendChild(meta)]
  }

  function updateMeta(meta: HTMLMetaElement): void {
    const known = contents.get(meta)
    const original = known?.applied === meta.content ? known.original : meta.content
    const applied = scale === 1 ? original : createScaledContent(original, scale)
    contents.set(meta, { original, applied })
    if (meta.content !== applied) meta.content = applied
  }

  return {
    setPercent(zoomPercent) {
      scale = zoomPercent / 100
      applyScale()
    },
  }
}

function createScaledContent(originalContent: string, scale: number): string {
  const otherDirectives = originalContent
    .split(/[,;]/)
    .filter((directive) => directive.trim() && !SIZE_DIRECTIVE.test(directive))
  const scaleDirectives = ['initial', 'minimum', 'maximum'].map((name) => `${name}-scale=${scale}`)
  return [`width=${MINIMUM_WIDTH}`, ...scaleDirectives, ...otherDirectives].join(',')
}

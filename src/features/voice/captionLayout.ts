import { SPACING, TYPOGRAPHY } from '@/theme/tokens'

// The mean advance of a Geist character in ems, with an allowance for ragged line ends.
const CHARACTER_WIDTH_EM = 0.5
const QUESTION_HEIGHT = TYPOGRAPHY.secondary.lineHeight + SPACING.xs

export interface CaptionLayout {
  variant: 'transcript' | 'label' | 'smallLabel'
  /** The number of whole lines that fit. */
  lineCount: number
  isQuestionVisible: boolean
}

interface CaptionSize {
  width: number
  height: number
}

/**
 * The largest type at which `characterCount` characters fit in `size`, given in points at a font
 * scale of 1. The question's line is given up before the smallest type is used.
 */
export function getCaptionLayout(
  characterCount: number,
  hasQuestion: boolean,
  { width, height }: CaptionSize,
): CaptionLayout {
  function createLayout(
    variant: CaptionLayout['variant'],
    isQuestionVisible: boolean,
  ): CaptionLayout {
    const textHeight = isQuestionVisible ? height - QUESTION_HEIGHT : height
    const lineCount = Math.floor(textHeight / TYPOGRAPHY[variant].lineHeight)
    return { variant, lineCount, isQuestionVisible }
  }

  function fitsText({ variant, lineCount }: CaptionLayout): boolean {
    return characterCount * TYPOGRAPHY[variant].fontSize * CHARACTER_WIDTH_EM <= lineCount * width
  }

  const layouts = [
    createLayout('transcript', hasQuestion),
    createLayout('label', hasQuestion),
    createLayout('label', false),
  ]
  return layouts.find(fitsText) ?? createLayout('smallLabel', false)
}

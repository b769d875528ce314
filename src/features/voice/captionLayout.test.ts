import { getCaptionLayout } from './captionLayout'

const size = { width: 332, height: 120 }

it('shows a short sentence in the largest type, under its question', () => {
  expect(getCaptionLayout(85, true, size)).toEqual({
    variant: 'transcript',
    lineCount: 3,
    isQuestionVisible: true,
  })
})

it('uses a smaller type for a sentence that overflows the largest', () => {
  expect(getCaptionLayout(150, true, size)).toMatchObject({ variant: 'label', lineCount: 4 })
})

it('hides the question to fit a 300-character sentence', () => {
  expect(getCaptionLayout(300, true, size)).toEqual({
    variant: 'smallLabel',
    lineCount: 6,
    isQuestionVisible: false,
  })
})

it('gives the question’s line to a transcript, which has no question', () => {
  expect(getCaptionLayout(110, false, size)).toMatchObject({ variant: 'transcript', lineCount: 4 })
})

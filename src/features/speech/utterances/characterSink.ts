/** A stage of the utterance pipeline. */
export type CharacterSink = {
  /** Receives one code point. */
  writeCharacter(character: string): void
  /** Releases whatever the stage holds back. No call follows. */
  endText(): void
}

export function writeText(sink: CharacterSink, text: string): void {
  for (const character of text) sink.writeCharacter(character)
}

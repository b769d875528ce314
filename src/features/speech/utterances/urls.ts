/** CJK text follows a URL without a space, so it ends one. */
const PATH_CHARACTER = /[^\s<>()[\]"`*\u2014\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/.source
const HOST = /[\w\u00c0-\u024f-]+(?:\.[\w\u00c0-\u024f-]+)*(?::\d+)?/.source
const PATH = `[/?#](?:${PATH_CHARACTER}|\\(${PATH_CHARACTER}*\\))*(?<![.,;:!?'”’])`
const URL_PATTERN = new RegExp(`(?:https?://(?:www\\.)?|\\bwww\\.)(${HOST})(?:${PATH})?`, 'gi')

/** Replaces each URL with its host, the only part that a listener can use. */
export function shortenUrls(text: string): string {
  return text.replace(/<(https?:\/\/[^\s<>]+)>/gi, '$1').replace(URL_PATTERN, '$1')
}

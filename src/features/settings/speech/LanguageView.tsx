import type { ReactElement } from 'react'

import { ScreenHeader } from '@/components/ui/ScreenHeader'

import { getLanguageName, getNativeLanguageName, sortLanguages } from './languageNames'
import { OptionList, type SearchProps } from './OptionList'
import type { Option } from './options'

interface LanguageViewProps extends SearchProps {
  /** Null while they load. */
  languages: string[] | null
  phoneLanguage: string
  /** Null follows the phone's language. */
  selectedLanguage: string | null
  onSelect(language: string | null): void
}

/** Includes `selectedLanguage` even if the phone no longer lists it. */
function createOptions(
  languages: string[],
  phoneLanguage: string,
  selectedLanguage: string | null,
): Option[] {
  const tags = sortLanguages(selectedLanguage ? [...languages, selectedLanguage] : languages)
  return [
    { id: null, label: 'Same as the phone', description: getLanguageName(phoneLanguage) },
    ...tags.map((tag) => ({
      id: tag,
      label: getLanguageName(tag),
      description: getNativeLanguageName(tag),
    })),
  ]
}

export function LanguageView({
  languages,
  phoneLanguage,
  selectedLanguage,
  ...listProps
}: LanguageViewProps): ReactElement {
  return (
    <>
      <ScreenHeader title="Voice language" />
      <OptionList
        {...listProps}
        footnote="Earshot listens and speaks in this language. The list shows what this phone supports."
        options={languages && createOptions(languages, phoneLanguage, selectedLanguage)}
        searchLabel="Search languages"
        selectedId={selectedLanguage}
      />
    </>
  )
}

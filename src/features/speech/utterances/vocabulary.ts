/** Words that decide whether a period ends a sentence. Abbreviations omit their final period. */
type Vocabulary = {
  /** Precede what they refer to, so they never end a sentence. Also match when capitalized. */
  leadingAbbreviations: Set<string>
  /** Can end a sentence, or are also ordinary words. */
  trailingAbbreviations: Set<string>
  /** Can end a sentence, but often precede a capitalized word: "St. Louis", "3 Mio. Euro". */
  attributiveAbbreviations: Set<string>
  /** Capitalized words that continue a time or a day of the month. */
  dateWords: Set<string>
  /** Make the following number an ordinal. */
  determiners: Set<string>
  /** Make the following letter a label instead of an initial. */
  letterLabels: Set<string>
  /** Common first words of a sentence that are not names. */
  sentenceStarters: Set<string>
}

type WordLists = Partial<Record<keyof Vocabulary, string>>

/** Applies to every language, because answers mix in English names and terms. */
const ENGLISH_WORDS: WordLists = {
  leadingAbbreviations: `Mr Mrs Ms Mx Dr Drs Prof Rev Hon Gov Sen Rep Pres Capt Lt Sgt Mt e.g i.e vs
    cf viz approx incl excl esp a.k.a`,
  trailingAbbreviations: `etc al Inc Ltd Co Corp Ave Blvd Rd Sq Dept dept Univ No Nos Fig fig
    Eq Vol vol Ch Sec Art pp ed est ext avg ca min max sec hr hrs mo yr yrs ft sq mi
    Pub Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec Mon Tue Tues Wed Thu Thurs
    Fri Sat Sun`,
  attributiveAbbreviations: 'St Ft Jr Sr Bros Gen Col oz fl lb lbs tsp tbsp Tbsp pt qt',
  dateWords: `Monday Tuesday Wednesday Thursday Friday Saturday Sunday Eastern Central Mountain
    Pacific ET EST EDT CT CST CDT MT MST MDT PT PST PDT UTC GMT BST CET CEST`,
  letterLabels: 'vitamin plan option type grade gate terminal section appendix size point letter',
  sentenceStarters: `A After All Also Although An And Another As At Because Before Both But By Can
    Check Do Does Each Finally First For From He Her Here His How However I If In Is It Its Just
    Keep Let Make Many Most My Next No Not Note Now On Once One Only Or Otherwise Our Please See She
    Since So Some Still Take That The Their Then There These They This Those To Today Try Use We
    What When Where Which While Who Why With Would Yes Yet You Your`,
}

const WORDS_BY_LANGUAGE: Record<string, WordLists> = {
  de: {
    leadingAbbreviations: `z.B d.h u.a u.U z.T v.a i.d.R bzw ca ggf ggfs evtl inkl exkl zzgl bzgl vgl
      sog bspw mind max gem lt geb ehem insb Hr Fr Nr Tel Dipl Ing Dipl.-Ing med`,
    trailingAbbreviations: 'usw uvm Jh Jhd Chr Abs Abb Kap Bd MwSt Mo Di Mi Do Sa So Okt Dez',
    attributiveAbbreviations: 'Mio Mrd Tsd Std Min Sek Pck Stk Msp Dt dt engl lat allg tägl kl gr',
    dateWords: `Januar Jänner Februar März April Mai Juni Juli August September Oktober November
      Dezember Jan Feb Mär Apr Jun Jul Aug Sep Sept Okt Nov Dez Jahrhundert Jahrhunderts Jh Platz
      Stock Etage Klasse Liga Bundesliga Weltkrieg Geburtstag Auflage`,
    determiners: `am im vom zum zur beim ins der die das den dem des ein eine einem einen einer jede
      jeder jedem jeden jedes mein meine meinem meinen dein deine deinem deinen sein seine seinem
      seinen seiner ihr ihre ihrem ihren ihrer`,
    letterLabels: 'typ klasse variante anhang punkt größe',
    sentenceStarters: `Aber Alle Als Also Am Auch Auf Außerdem Bei Bitte Da Dabei Daher Damit Danach
      Dann Das Dein Dem Den Der Deshalb Die Dies Diese Dieser Dieses Doch Dort Du Ein Eine Er Es
      Falls Für Hier Ich Ihr Im Mit Nach Sie Und Was Wenn Wer Wie Wir Zum`,
  },
  es: {
    leadingAbbreviations: 'Sr Sra Srta Sres Dra Lic Ing Av Avda ej aprox pág núm EE',
    trailingAbbreviations: 'Ud Uds UU art cap',
    sentenceStarters: 'Además El En Es Esta Este Esto La Las Los Para Pero Por Se Si Su Un Una',
  },
  fr: {
    leadingAbbreviations: 'M MM Mme Mlle Pr p.ex c.-à-d env av apr boul',
    trailingAbbreviations: 'ex art chap',
    sentenceStarters:
      'Ce Cela Cette Dans Elle En Il Ils Je La Le Les Mais Nous Pour Si Un Une Vous',
  },
  hi: { leadingAbbreviations: 'डॉ प्रो पं रु' },
  it: {
    leadingAbbreviations: 'sig dott prof avv ing es pag cfr',
    trailingAbbreviations: 'ecc art cap',
    sentenceStarters: 'Gli Il La Le Ma Non Per Poi Questa Questo Se Si Un Una',
  },
  nl: {
    leadingAbbreviations: 'dhr mevr mw dr mr prof bijv bv o.a d.w.z m.b.t i.p.v ca nr blz evt',
    trailingAbbreviations: 'enz mln mld',
    sentenceStarters: 'Als Daarna Dat De Deze Dit Een Er Het Hij Ik Je Maar Ze',
  },
  pl: {
    leadingAbbreviations: 'np tzw tzn tj m.in ul prof dr mgr inż św godz str wg',
    trailingAbbreviations: 'itd itp ok tys mln mld r w',
    sentenceStarters: 'Ale Czy Jest Jeśli Na Nie Ta Ten To W',
  },
  pt: {
    leadingAbbreviations: 'Sr Sra Srta Dra Profa Eng Av p.ex aprox pág',
    trailingAbbreviations: 'ex art cap Ltda',
    sentenceStarters: 'Ela Ele Em Essa Esse Isso Mas Não O Os Para Se Um Uma Você',
  },
  ru: {
    leadingAbbreviations: 'т.е т.к т.н напр ул проф рис',
    trailingAbbreviations: 'др пр гг вв тыс млн млрд руб коп стр мин см им',
    sentenceStarters: 'А В Вы Для Если Затем Мы На Но Он Она Они Это Этот Я',
  },
}

const ENGLISH_VOCABULARY = createVocabulary({})
const VOCABULARY_BY_LANGUAGE = new Map(
  Object.entries(WORDS_BY_LANGUAGE).map(([code, wordLists]) => [code, createVocabulary(wordLists)]),
)

export function getVocabulary(languageCode: string): Vocabulary {
  return VOCABULARY_BY_LANGUAGE.get(languageCode) ?? ENGLISH_VOCABULARY
}

function createVocabulary(wordLists: WordLists): Vocabulary {
  function listWords(listName: keyof Vocabulary): string[] {
    return `${ENGLISH_WORDS[listName] ?? ''} ${wordLists[listName] ?? ''}`.match(/\S+/g) ?? []
  }

  const leadingAbbreviations = listWords('leadingAbbreviations')
  return {
    leadingAbbreviations: new Set([
      ...leadingAbbreviations,
      ...leadingAbbreviations.map(capitalizeWord),
    ]),
    trailingAbbreviations: new Set(listWords('trailingAbbreviations')),
    attributiveAbbreviations: new Set(listWords('attributiveAbbreviations')),
    dateWords: new Set(listWords('dateWords')),
    determiners: new Set(listWords('determiners')),
    letterLabels: new Set(listWords('letterLabels')),
    sentenceStarters: new Set(listWords('sentenceStarters')),
  }
}

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1)
}

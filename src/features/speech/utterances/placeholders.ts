/** What is spoken in place of content that cannot be read aloud. */
export type Placeholders = {
  code: string
  table: string
  artifact: string
  /** A noun, because it can stand in the middle of a sentence. */
  formula: string
  /** A noun, because the image's description follows it. */
  image: string
}

const ENGLISH_PLACEHOLDERS: Placeholders = {
  code: 'code omitted',
  table: 'table omitted',
  artifact: 'artifact shown in the chat',
  formula: 'formula',
  image: 'image',
}

const PLACEHOLDERS_BY_LANGUAGE = new Map<string, Placeholders>([
  [
    'de',
    {
      code: 'Code ausgelassen',
      table: 'Tabelle ausgelassen',
      artifact: 'Artefakt im Chat angezeigt',
      formula: 'Formel',
      image: 'Bild',
    },
  ],
  [
    'es',
    {
      code: 'código omitido',
      table: 'tabla omitida',
      artifact: 'artefacto mostrado en el chat',
      formula: 'fórmula',
      image: 'imagen',
    },
  ],
  [
    'fr',
    {
      code: 'code omis',
      table: 'tableau omis',
      artifact: 'artefact affiché dans la conversation',
      formula: 'formule',
      image: 'image',
    },
  ],
  [
    'it',
    {
      code: 'codice omesso',
      table: 'tabella omessa',
      artifact: 'artefatto mostrato nella chat',
      formula: 'formula',
      image: 'immagine',
    },
  ],
  [
    'ja',
    {
      code: 'コードは省略します',
      table: '表は省略します',
      artifact: 'アーティファクトはチャットに表示されます',
      formula: '数式',
      image: '画像',
    },
  ],
  [
    'ko',
    {
      code: '코드 생략',
      table: '표 생략',
      artifact: '아티팩트는 채팅에 표시됩니다',
      formula: '수식',
      image: '이미지',
    },
  ],
  [
    'nl',
    {
      code: 'code weggelaten',
      table: 'tabel weggelaten',
      artifact: 'artefact weergegeven in de chat',
      formula: 'formule',
      image: 'afbeelding',
    },
  ],
  [
    'pl',
    {
      code: 'pominięto kod',
      table: 'pominięto tabelę',
      artifact: 'artefakt wyświetlony na czacie',
      formula: 'wzór',
      image: 'obraz',
    },
  ],
  [
    'pt',
    {
      code: 'código omitido',
      table: 'tabela omitida',
      artifact: 'artefato exibido no chat',
      formula: 'fórmula',
      image: 'imagem',
    },
  ],
  [
    'ru',
    {
      code: 'код пропущен',
      table: 'таблица пропущена',
      artifact: 'артефакт показан в чате',
      formula: 'формула',
      image: 'изображение',
    },
  ],
  [
    'zh',
    {
      code: '代码已省略',
      table: '表格已省略',
      artifact: '生成的内容显示在对话中',
      formula: '公式',
      image: '图片',
    },
  ],
])

export function getPlaceholders(languageCode: string): Placeholders {
  return PLACEHOLDERS_BY_LANGUAGE.get(languageCode) ?? ENGLISH_PLACEHOLDERS
}

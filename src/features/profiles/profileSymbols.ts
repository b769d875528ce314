/** Each symbol's spoken name, and its icon on the surfaces that the operating system draws. */
export const PROFILE_SYMBOLS = {
  house: { label: 'House', sfSymbol: 'house', androidDrawable: 'symbol_house' },
  briefcase: { label: 'Briefcase', sfSymbol: 'briefcase', androidDrawable: 'symbol_briefcase' },
  flask: { label: 'Flask', sfSymbol: 'flask', androidDrawable: 'symbol_flask' },
  server: { label: 'Server', sfSymbol: 'server.rack', androidDrawable: 'symbol_server' },
  cloud: { label: 'Cloud', sfSymbol: 'cloud', androidDrawable: 'symbol_cloud' },
  school: { label: 'School', sfSymbol: 'graduationcap', androidDrawable: 'symbol_school' },
  heart: { label: 'Heart', sfSymbol: 'heart', androidDrawable: 'symbol_heart' },
  star: { label: 'Star', sfSymbol: 'star', androidDrawable: 'symbol_star' },
  chip: { label: 'Chip', sfSymbol: 'cpu', androidDrawable: 'symbol_chip' },
  book: { label: 'Book', sfSymbol: 'book', androidDrawable: 'symbol_book' },
  code: { label: 'Code', sfSymbol: 'curlybraces', androidDrawable: 'symbol_code' },
  globe: { label: 'Globe', sfSymbol: 'globe', androidDrawable: 'symbol_globe' },
  leaf: { label: 'Leaf', sfSymbol: 'leaf', androidDrawable: 'symbol_leaf' },
  people: { label: 'People', sfSymbol: 'person.2', androidDrawable: 'symbol_people' },
  car: { label: 'Car', sfSymbol: 'car', androidDrawable: 'symbol_car' },
  sparkles: { label: 'Sparkles', sfSymbol: 'sparkles', androidDrawable: 'symbol_sparkles' },
} as const

export type ProfileSymbol = keyof typeof PROFILE_SYMBOLS

export const PROFILE_SYMBOL_NAMES = Object.keys(PROFILE_SYMBOLS) as [
  ProfileSymbol,
  ...ProfileSymbol[],
]
